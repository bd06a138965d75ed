import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Post } from '../../../../contract/schemas/posts';
import { Icon, Text, Touchable } from '../../../components/common';
import { MS_IN_MINUTE } from '../../../domain/calendar/wallClock';
import { useServices } from '../../../hooks/useRuntime';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange, extent, space } from '../../../theme';
import { Fact } from './Fact';
import { Initial } from './Initial';
import { statFacts } from './statFacts';

const TITLES_AT_FIRST = 4;

function Byline({ post: { level, createdAt } }: { post: Post }): ReactNode {
  const { clock } = useServices();
  const formats = useFormats();
  const postedAt = Date.parse(createdAt);
  const postedOn = clock.wallClockAt(postedAt).day;
  // The store changes every minute, which keeps this current.
  const age = useSelect(({ today }) => {
    const minutes = Math.floor((clock.now() - postedAt) / MS_IN_MINUTE);
    if (minutes < 1) return t('community.post.justNow');
    if (minutes < 60) return t('community.post.minutesAgo', { count: minutes });
    if (minutes < 24 * 60) return t('community.post.hoursAgo', { count: Math.floor(minutes / 60) });
    return formats.nearDay(postedOn, today);
  });
  return (
    <Text kind="caption" color="muted">
      {t('community.post.byline', { level: formats.number(level), age })}
    </Text>
  );
}

function CompletedTitles({ titles }: { titles: readonly string[] }): ReactNode {
  const [isWhole, setIsWhole] = useState(false);
  const shown = isWhole || titles.length <= TITLES_AT_FIRST + 1 ? titles : titles.slice(0, TITLES_AT_FIRST);
  const more = t('community.post.more', { count: titles.length - shown.length });
  return (
    <View style={styles.titles}>
      {shown.map((title, index) => (
        <View key={index} style={styles.title}>
          <Icon name="checkmark" size={16} color="good" />
          <Text kind="caption" color="muted" style={arrange.fill}>
            {title}
          </Text>
        </View>
      ))}
      {shown !== titles && (
        <Touchable label={more} onPress={() => setIsWhole(true)} style={styles.more}>
          <Fact icon="chevron-down" color="accent" words={more} />
        </Touchable>
      )}
    </View>
  );
}

/** Who wrote a post and what it says. `control` sits at the top right. */
export function PostFace({ post, control }: { post: Post; control: ReactNode }): ReactNode {
  const formats = useFormats();
  const facts = post.stats ? statFacts(post.stats, formats).filter(({ count }) => count > 0) : [];
  return (
    <>
      <View style={styles.author}>
        <Initial nickname={post.nickname} />
        <View style={arrange.fill}>
          <Text kind="label">{post.nickname}</Text>
          <Byline post={post} />
        </View>
        <View style={styles.control}>{control}</View>
      </View>
      {/* A run of empty lines shows as one, so that no post can fill the feed with nothing. */}
      <Text>{post.text.replace(/\n\s*\n/g, '\n\n')}</Text>
      {post.items.length > 0 && <CompletedTitles key={post.id} titles={post.items} />}
      {facts.length > 0 && (
        <View style={[arrange.wrap, styles.facts]}>
          {facts.map((fact) => (
            <Fact key={fact.icon} {...fact} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  author: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  control: { margin: -space.sm },
  titles: { gap: space.xs },
  title: { flexDirection: 'row', gap: space.xs },
  more: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: extent.touch,
    marginVertical: -space.sm,
  },
  facts: { columnGap: space.lg, rowGap: space.xs },
});
