import { BLANK_PROFILE, DEFAULT_DAILY_GOAL, FOCUS_AREAS } from '../../src/frontend/domain/profile/profile';
import type { Chapter } from './story';

export const newProfile: Chapter = (records, { id, now, today }) => ({
  ...records,
  profile: {
    ...BLANK_PROFILE,
    id: id(),
    createdAt: now,
    dailyGoals: [{ from: today, xp: DEFAULT_DAILY_GOAL }],
  },
});

export const livedProfile: Chapter = (records, story) => {
  const [firstDay = story.today] = story.pastDays;
  const { profile } = newProfile(records, {
    ...story,
    today: firstDay,
    now: story.instant(firstDay, '06:00'),
  });
  return { ...records, profile: { ...profile, focusAreas: FOCUS_AREAS } };
};
