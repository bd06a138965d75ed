/** Lengths are in code points: see `textLength`. */
export const NICKNAME_LENGTH = { min: 3, max: 20 } as const;
export const PASSWORD_LENGTH = { min: 8, max: 128 } as const;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_POST_LENGTH = 500;
export const MAX_POST_ITEMS = 20;
export const MAX_ITEM_LENGTH = 120;

export const FEED_PAGE_SIZE = 20;
export const QUEUE_PAGE_SIZE = 50;
export const REPORTS_TO_HOLD = 3;
export const DAILY_RESPECT_CAP = 20;

export const RESET_CODE = { digits: 8, minutes: 15, tries: 5 } as const;
