import type { FlashListProps } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { BlankSlate, Loading, Section } from '../../../components/common';
import { ListBody } from '../../../components/layout';
import { t } from '../../../i18n';
import { arrange, space, tone } from '../../../theme';
import { useOnline } from '../hooks/useOnline';
import { Obstacle } from './Obstacle';

interface ServerListProps<Item> extends FlashListProps<Item> {
  title: string;
  failure: UseQueryResult['error'];
  reload: () => Promise<unknown>;
  whenOffline?: string;
  /** Between the notices and the title. */
  above?: ReactNode;
  /** For a list that has loaded and has no rows. */
  whenEmpty: ReactNode;
}

function NotLoaded({ hasFailed }: { hasFailed: boolean }): ReactNode {
  const isOnline = useOnline();
  if (isOnline && !hasFailed) return <Loading />;
  return (
    <BlankSlate
      icon="cloud-offline"
      title={t('community.list.notLoaded')}
      body={t(isOnline ? 'community.list.failed' : 'community.list.waiting')}
    />
  );
}

export function CardGap(): ReactNode {
  return <View style={styles.gap} />;
}

/** Rows from the server, which stay in view under a notice when it cannot be reached. */
export function ServerList<Item extends { id: string | number }>(props: ServerListProps<Item>): ReactNode {
  const { title, failure, reload, whenOffline, above, whenEmpty, ...list } = props;
  const isOnline = useOnline();
  const [reloadingBy, setReloadingBy] = useState<'pull' | 'button'>();

  async function reloadBy(way: 'pull' | 'button'): Promise<void> {
    setReloadingBy(way);
    await reload();
    setReloadingBy(undefined);
  }

  const byButton = { busy: reloadingBy !== undefined, onPress: () => reloadBy('button') };
  const link = {
    label: t('community.list.refresh'),
    text: reloadingBy && t('community.list.refreshing'),
    onPress: byButton.onPress,
  };
  return (
    <ListBody
      {...list}
      keyExtractor={({ id }) => String(id)}
      ListHeaderComponent={
        <View style={[arrange.stack, styles.gap]}>
          <Obstacle failure={failure} whenOffline={whenOffline} retry={byButton} />
          {above}
          <Section title={title} action={isOnline ? link : undefined} />
        </View>
      }
      ListEmptyComponent={<>{list.data ? whenEmpty : <NotLoaded hasFailed={failure !== null} />}</>}
      refreshControl={
        <RefreshControl
          refreshing={reloadingBy === 'pull'}
          onRefresh={() => reloadBy('pull')}
          tintColor={tone.accent}
          colors={[tone.accent]}
          progressBackgroundColor={tone.raised}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ gap: { paddingBottom: space.md } });
