import type { Member } from '../../../contract/schemas/members';
import type { FeedPage, Post } from '../../../contract/schemas/posts';
import type { Day } from '../calendar/day';

/** What the compose form holds. */
export interface PostChoices {
  text: string;
  withStats: boolean;
  /** The titles that the author has picked to share. */
  titles: readonly string[];
}

export interface UnsentPost extends PostChoices {
  memberId: string;
  day: Day;
  /** False when it differs from that day's post only in what is attached. */
  hasNewText: boolean;
}

/** Copies of what the server holds, and the one post that has not reached it. */
export interface CommunityRecords {
  /** `null` while signed out. The token is kept apart, in the phone's secure store. */
  communityMember: Member | null;
  /** The member's post of the day on which it was fetched, in whatever state. */
  communityOwnPost: Post | null;
  /** The feed's first page as it was last seen. */
  communityFeed: FeedPage | null;
  communityDraft: UnsentPost | null;
}

export const NO_COMMUNITY_RECORDS: CommunityRecords = {
  communityMember: null,
  communityOwnPost: null,
  communityFeed: null,
  communityDraft: null,
};
