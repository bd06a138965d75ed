import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Member } from '../../../../contract/schemas/members';
import type { Post } from '../../../../contract/schemas/posts';
import { Button, Text } from '../../../components/common';
import { t } from '../../../i18n';
import { arrange, space } from '../../../theme';
import { Obstacle } from '../components/Obstacle';
import { CardGap, ServerList } from '../components/ServerList';
import { useOnline } from '../hooks/useOnline';
import { useServerCache } from '../queries/client';
import { type FeedQuery, startFromTop, useFeed } from '../queries/feed';
import { OwnRecordSync } from '../queries/OwnRecordSync';
import { EmptyFeed } from './EmptyFeed';
import { FeedHead } from './FeedHead';
import { PostCard } from './PostCard';
import { PostMenu } from './PostMenu';

function FeedFoot({ feed }: { feed: FeedQuery }): ReactNode {
  const isOnline = useOnline();
  if (!feed.data?.length) return null;
  return (
    <View style={[arrange.stack, styles.foot]}>
      {feed.hasNextPage ? (
        <>
          {feed.isFetchNextPageError && <Obstacle failure={feed.error} />}
          <Button
            look="secondary"
            label={t('common.showMore')}
            busy={feed.isFetchingNextPage}
            disabled={!isOnline}
            onPress={feed.fetchNextPage}
          />
        </>
      ) : (
        <Text kind="caption" color="muted" centred>
          {t('community.feed.end')}
        </Text>
      )}
    </View>
  );
}

export function Feed({ member }: { member: Member }): ReactNode {
  const client = useServerCache();
  const feed = useFeed();
  const isOnline = useOnline();
  const [menuFor, setMenuFor] = useState<Post>();
  const canPageOn = isOnline && feed.hasNextPage && !feed.isFetching && !feed.isError;
  return (
    <>
      <OwnRecordSync />
      <ServerList
        title={t('community.feed.title')}
        data={feed.data}
        failure={feed.isFetchNextPageError ? null : feed.error}
        reload={() => startFromTop(client)}
        whenOffline={t(feed.data?.length ? 'community.offlineWithFeed' : 'community.offline')}
        above={<FeedHead member={member} />}
        whenEmpty={<EmptyFeed />}
        renderItem={({ item }) => (
          <PostCard post={item} isOwn={item.authorUid === member.id} onMenu={setMenuFor} />
        )}
        ItemSeparatorComponent={CardGap}
        ListFooterComponent={<FeedFoot feed={feed} />}
        onEndReached={() => canPageOn && feed.fetchNextPage()}
      />
      {menuFor && <PostMenu post={menuFor} onClose={() => setMenuFor(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ foot: { paddingTop: space.lg } });
