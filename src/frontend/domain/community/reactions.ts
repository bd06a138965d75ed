import type { ReactionKind } from '../../../contract/kinds';
import type { Post } from '../../../contract/schemas/posts';
import { toggled } from '../common/lists';

export interface ReactionChange {
  kind: ReactionKind;
  isGiven: boolean;
}

/** The post as it will be once the server has the change. Applying it twice counts once. */
export function withReaction(post: Post, { kind, isGiven }: ReactionChange): Post {
  if (post.myReactions.includes(kind) === isGiven) return post;
  return {
    ...post,
    myReactions: toggled(post.myReactions, kind),
    reactions: { ...post.reactions, [kind]: post.reactions[kind] + (isGiven ? 1 : -1) },
  };
}
