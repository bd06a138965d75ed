import type { ReactionKind } from '../src/contract/kinds';
import type { Registration } from '../src/contract/schemas/auth';
import type { PostDraft } from '../src/contract/schemas/posts';

interface TestLogin extends Registration {
  moderator: boolean;
}

export const TEST_PASSWORD = 'hardwon-dev';

const testLogin = (mailbox: string, nickname: string, moderator = false): TestLogin => ({
  email: `${mailbox}@example.com`,
  password: TEST_PASSWORD,
  nickname,
  moderator,
});

/** The first two have not posted, so that whoever tries the app can. */
export const TEST_LOGINS: TestLogin[] = [
  testLogin('member', 'day_one'),
  testLogin('moderator', 'fair_play', true),
  testLogin('early', 'early_riser'),
  testLogin('slow', 'slow_and_sure'),
  testLogin('debtfree', 'debt_free_27'),
  testLogin('pages', 'ten_pages'),
  testLogin('coach', 'miracle_coach'),
];

/** Members are named by nickname. */
export interface SamplePost extends Omit<PostDraft, 'date'> {
  author: string;
  minutesAgo: number;
  reactions: Partial<Record<ReactionKind, string[]>>;
  reportedBy?: string[];
}

/** Oldest first, one for each author. Three reports keep the first in the moderation queue. */
export const SAMPLE_POSTS: SamplePost[] = [
  {
    author: 'miracle_coach',
    minutesAgo: 420,
    level: 1,
    text: 'Lose 10 kg in 5 days!!! Message me for my secret plan, only 99 today.',
    reactions: {},
    reportedBy: ['early_riser', 'slow_and_sure', 'ten_pages'],
  },
  {
    author: 'ten_pages',
    minutesAgo: 300,
    level: 6,
    text: 'Finished my first book in three years, ten pages at a time.',
    stats: { xp: 70, habitsDone: 3, tasksDone: 2 },
    items: ['Read 10 pages', 'No phone in bed', 'Return library books'],
    reactions: { fire: ['early_riser'], respect: ['slow_and_sure', 'debt_free_27'] },
  },
  {
    author: 'debt_free_27',
    minutesAgo: 125,
    level: 9,
    text: 'Last payment on the card went out this morning.',
    stats: { xp: 80, habitsDone: 2, tasksDone: 2 },
    reactions: {
      fire: ['early_riser', 'slow_and_sure', 'ten_pages', 'fair_play'],
      strong: ['slow_and_sure'],
      respect: ['early_riser', 'ten_pages', 'fair_play'],
    },
  },
  {
    author: 'slow_and_sure',
    minutesAgo: 65,
    level: 4,
    text: 'Didn’t feel like training. Went anyway.',
    stats: { xp: 50, habitsDone: 3, tasksDone: 1 },
    items: ['Train', 'Stretch'],
    reactions: { fire: ['ten_pages'], strong: ['early_riser', 'debt_free_27', 'fair_play'] },
  },
  {
    author: 'early_riser',
    minutesAgo: 20,
    level: 12,
    text: 'Thirty days of getting up at six. It finally stopped being a fight.',
    stats: { xp: 130, habitsDone: 5, tasksDone: 3 },
    reactions: { fire: ['slow_and_sure', 'debt_free_27'], strong: ['ten_pages'], respect: ['fair_play'] },
  },
];
