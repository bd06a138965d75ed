import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, Pressable } from 'react-native';
import { REACTION_KINDS, type ReactionKind } from '../../../../contract/kinds';
import type { Post } from '../../../../contract/schemas/posts';
import { Chip, Chips, IconButton, type IconName, cardLook } from '../../../components/common';
import { useServices } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { Fact } from '../components/Fact';
import { PostFace } from '../components/PostFace';
import { useCanTakePart } from '../hooks/useOnline';
import { useReactions } from '../queries/useReactions';

const REACTION_ICONS: Record<ReactionKind, IconName> = {
  fire: 'flame',
  strong: 'barbell',
  respect: 'shield-checkmark',
};

function Reactions({ post }: { post: Post }): ReactNode {
  const { vibrate } = useServices();
  const formats = useFormats();
  const canTakePart = useCanTakePart();
  const { shown, react } = useReactions(post);

  function toggle(kind: ReactionKind): void {
    vibrate('tick');
    react({ kind, isGiven: !shown.myReactions.includes(kind) });
  }

  return (
    <Chips>
      {REACTION_KINDS.map((kind) => (
        <Chip
          key={kind}
          role="checkbox"
          icon={REACTION_ICONS[kind]}
          label={t(`community.reactions.${kind}`, { total: shown.reactions[kind] })}
          text={formats.number(shown.reactions[kind])}
          selected={shown.myReactions.includes(kind)}
          disabled={!canTakePart}
          onPress={() => toggle(kind)}
        />
      ))}
    </Chips>
  );
}

interface PostCardProps {
  post: Post;
  isOwn: boolean;
  onMenu: (post: Post) => void;
}

export function PostCard({ post, isOwn, onMenu }: PostCardProps): ReactNode {
  const { vibrate } = useServices();
  const isHeld = useRef(false);

  function openByHolding(): void {
    isHeld.current = true;
    vibrate('lift');
    onMenu(post);
  }

  // The menu has opened under the finger, and lifting it must not count as a tap there.
  function endTouch(event: GestureResponderEvent): void {
    if (isHeld.current && event.cancelable) event.preventDefault();
  }

  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      color="muted"
      label={t('community.post.options', { nickname: post.nickname })}
      onPress={() => onMenu(post)}
    />
  );
  return (
    // The hold is a shortcut to the menu button, so screen readers and keyboards pass the card by.
    <Pressable
      role="article"
      accessible={false}
      tabIndex={-1}
      onLongPress={isOwn ? undefined : openByHolding}
      onTouchStart={() => (isHeld.current = false)}
      onTouchEnd={endTouch}
      style={[cardLook.surface, cardLook.padded]}
    >
      <PostFace post={post} control={!isOwn && menuButton} />
      {/* The list reuses a card for other posts, and a tap that is under way belongs to this one. */}
      <Reactions key={post.id} post={post} />
      {post.reportedByMe && <Fact icon="flag-outline" color="muted" words={t('community.post.reported')} />}
    </Pressable>
  );
}
