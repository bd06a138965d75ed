import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Banner, Button, FieldNote, Section } from '../../../components/common';
import { useServices } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import type { PickedPhoto } from '../../../services/types/photos';
import { arrange } from '../../../theme';
import { Photo } from './Photo';

interface PhotoFieldProps {
  name: string | null;
  picked: PickedPhoto | undefined;
  error: string | undefined;
  /** `undefined` removes the photo. */
  onChange: (picked: PickedPhoto | undefined) => void;
}

export function PhotoField({ name, picked, error, onChange }: PhotoFieldProps): ReactNode {
  const { photos, lifecycle } = useServices();
  const [isDenied, setIsDenied] = useState(false);
  const [picking, setPicking] = useState<'idle' | 'busy' | 'failed'>('idle');
  const hasPhoto = name !== null || picked !== undefined;

  useEffect(() => {
    const check = (): void => void photos.isDenied().then(setIsDenied);
    check();
    // The person may be coming back from the phone's settings.
    return lifecycle.onChange(check);
  }, [lifecycle, photos]);

  async function pick(): Promise<void> {
    setPicking('busy');
    const outcome = await photos.pick().catch(() => 'failed' as const);
    setPicking(outcome === 'failed' ? outcome : 'idle');
    setIsDenied(outcome === 'denied');
    if (typeof outcome === 'object') onChange(outcome);
  }

  return (
    <Section title={t('body.photo.title')}>
      {isDenied && <Banner icon="lock-closed" text={t('body.photo.denied')} />}
      <View style={arrange.tiles}>
        {hasPhoto && (
          <View style={arrange.fill}>
            <Photo name={name} pickedUri={picked?.uri} label={t('body.photo.title')} />
          </View>
        )}
        <View style={[arrange.fill, arrange.tightStack]}>
          {!isDenied && (
            <Button
              look="secondary"
              icon="image-outline"
              label={t(hasPhoto ? 'body.photo.replace' : 'body.photo.add')}
              busy={picking === 'busy'}
              onPress={pick}
            />
          )}
          {hasPhoto && (
            <Button
              look="danger"
              icon="trash-outline"
              label={t('body.photo.remove')}
              onPress={() => onChange(undefined)}
            />
          )}
          <FieldNote
            error={picking === 'failed' ? t('body.photo.unreadable') : error}
            hint={isDenied ? undefined : t('body.photo.private')}
          />
        </View>
      </View>
    </Section>
  );
}
