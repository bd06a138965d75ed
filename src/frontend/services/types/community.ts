import type { StoreApi } from 'zustand/vanilla';
import type { FailureBody, FailureCode } from '../../../contract/failures';
import type { Provider, ReactionKind } from '../../../contract/kinds';
import type {
  Admission,
  Credentials,
  PasswordReset,
  PlatformAttempt,
  PlatformProof,
  Registration,
} from '../../../contract/schemas/auth';
import type { BlockList, Member, OwnRecord } from '../../../contract/schemas/members';
import type { FeedPage, ModerationQueue, Post, PostDraft } from '../../../contract/schemas/posts';
import type { ServerInfo } from '../../../contract/schemas/service';

export type Verdict = 'hide' | 'keep' | 'suspend';

/** The server answered, and said no. */
export class TurnedDown extends Error {
  readonly code: FailureCode;
  readonly field?: string;

  constructor({ code, message, field }: FailureBody) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

/** A call rejects with `TurnedDown`. Any other error means no answer, and a write may still have happened. */
export interface CommunityApi {
  about(): Promise<ServerInfo>;

  join(registration: Registration): Promise<Admission>;
  signIn(credentials: Credentials): Promise<Admission>;
  requestReset(email: string): Promise<void>;
  confirmReset(reset: PasswordReset): Promise<Admission>;
  startPlatform(provider: Provider): Promise<PlatformAttempt>;
  provePlatform(proof: PlatformProof): Promise<Admission>;
  signOut(): Promise<void>;

  ownRecord(date: string): Promise<OwnRecord>;
  rename(nickname: string): Promise<Member>;
  closeAccount(): Promise<void>;
  blocks(): Promise<BlockList>;
  setBlocked(memberId: string, isBlocked: boolean): Promise<void>;

  feed(cursor?: string): Promise<FeedPage>;
  createPost(post: PostDraft): Promise<Post>;
  replacePost(post: PostDraft): Promise<Post>;
  setReaction(postId: number, kind: ReactionKind, isGiven: boolean): Promise<Post>;
  report(postId: number): Promise<void>;

  queue(): Promise<ModerationQueue>;
  moderate(postId: number, verdict: Verdict): Promise<void>;
}

export interface TokenVault {
  get(): Promise<string | null>;
  set(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface PlatformIdentity {
  provider: Provider;
  /** Lets the person sign in with the provider. Gives its identity token, or null when they back out. */
  identify(attempt: Pick<PlatformAttempt, 'nonce' | 'url'>): Promise<string | null>;
}

export interface CommunityServices {
  community: CommunityApi;
  tokenVault: TokenVault;
  /** Whether the phone has a connection. */
  online: StoreApi<boolean>;
  platformIdentity: PlatformIdentity;
}
