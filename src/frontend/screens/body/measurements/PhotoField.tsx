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
  isPicking: boolean;
  onPicking: (isPicking: boolean) => void;
  /** `undefined` removes the photo. */
  onChange: (picked: PickedPhoto | undefined) => void;
}

export function PhotoField({
  name,
  picked,
  error,
  isPicking,
  onPicking,
  onChange,
}: PhotoFieldProps): ReactNode {
  const { photos, lifecycle } = useServices();
  const [isDenied, setIsDenied] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const hasPhoto = name !== null || picked !== undefined;

  useEffect(() => {
    const check = (): void => void photos.isDenied().then(setIsDenied);
    check();
    // The person may be coming back from the phone's settings.
    return lifecycle.onChange(check);
  }, [lifecycle, photos]);

  async function pick(): Promise<void> {
    onPicking(true);
    const outcome = await photos.pick().catch(() => 'failed' as const);
    onPicking(false);
    setHasFailed(outcome === 'failed');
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
              busy={isPicking}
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
            error={hasFailed ? t('body.photo.unreadable') : error}
            hint={isDenied ? undefined : t('body.photo.private')}
          />
        </View>
      </View>
    </Section>
  );
}
