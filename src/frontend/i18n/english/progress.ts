export const progress = {
  level: 'Level {{level}}',
  levelBar: 'Level progress',
  intoLevel: '{{into}} / {{needed}} XP',
  toNextLevel: '{{xp}} to level {{level}}',
  respect: 'Respect',
  dailyGoal: 'Daily goal',
  ofGoal: ' / {{goal}} XP',
  cheer: {
    level: 'You reached level {{level}}',
    levelBody: 'Hard won. Keep going.',
    goal: 'Daily goal met',
    goalBody: 'That is today, earned.',
  },
  preview: {
    bar: 'Level after completing',
    reachesLevel: 'Reaches level {{level}}',
    meetsGoal: 'Meets today’s goal',
    towardsGoal: 'Takes today to {{xp}} of {{goal}} XP',
    earned: 'Earned',
    earnedWhen: 'Completed {{day}} at {{time}}',
  },
} as const;
