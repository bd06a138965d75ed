export const REACTION_KINDS = ['fire', 'strong', 'respect'] as const;
export type ReactionKind = (typeof REACTION_KINDS)[number];

/** A pending post has left the feed and waits for a moderator. */
export const POST_STATES = ['visible', 'pending', 'hidden'] as const;
export type PostState = (typeof POST_STATES)[number];

export const PROVIDERS = ['apple', 'google'] as const;
export type Provider = (typeof PROVIDERS)[number];

/** Where Google's sign-in ends, with `nonce` and either `identityToken` or `error` in the query. */
export const APP_RETURN_URL = 'hardwon://sign-in';
export type ReturnError = 'cancelled' | 'failed';
