import { type ReactNode, useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, IconTile, Text } from '../../../components/common';
import { useServices } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { arrange, radius, space, tone } from '../../../theme';

/** `uri` is undefined while the file is looked for, and `null` when there is none that can be shown. */
function useStoredPhoto(name: string | null): { uri: string | null | undefined; onError: () => void } {
  const { photos } = useServices();
  const [found, setFound] = useState<{ name: string | null; uri: string | null }>();

  useEffect(() => {
    if (name === null) return;
    let isWanted = true;
    void photos
      .uriOf(name)
      .catch(() => null)
      .then((uri) => isWanted && setFound({ name, uri }));
    return () => {
      isWanted = false;
    };
  }, [name, photos]);

  const uri = found?.name === name ? found.uri : undefined;
  return { uri: name === null ? null : uri, onError: () => setFound({ name, uri: null }) };
}

export function EntryThumbnail({ name }: { name: string | null }): ReactNode {
  const { uri, onError } = useStoredPhoto(name);
  if (uri)
    return (
      <Image aria-hidden source={{ uri }} resizeMethod="resize" onError={onError} style={styles.thumbnail} />
    );
  return <IconTile name={name === null ? 'scale' : 'image-outline'} />;
}

interface PhotoProps {
  name: string | null;
  /** A photo that is not stored yet, shown in place of the named one. */
  pickedUri?: string;
  label: string;
}

/** The whole picture in a portrait frame, or a placeholder that says why there is none. */
export function Photo({ name, pickedUri, label }: PhotoProps): ReactNode {
  const stored = useStoredPhoto(name);
  const uri = pickedUri ?? stored.uri;
  return (
    <View style={[arrange.centre, styles.frame]}>
      {uri ? (
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          onError={stored.onError}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri === null && (
        <>
          <Icon name="image-outline" size={32} color="outline" />
          <Text kind="caption" color="muted" centred>
            {t(name === null ? 'body.photo.none' : 'body.photo.missing')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 36, height: 36, borderRadius: 12 },
  frame: {
    width: '100%',
    aspectRatio: 3 / 4,
    gap: space.xs,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: tone.raised,
  },
});
