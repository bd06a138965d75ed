export const home = {
  title: 'Home',
  quickActions: 'Quick actions',
  habits: 'Habits',
  noHabits: 'Start your first habit',
  noHabitsHint: 'Each tick earns {{xp}} XP',
  restDay: 'No habits planned today',
  restDayHint: 'See all your habits',
  due: 'Due today',
  nothingDue: 'Nothing due today',
  nothingDueHint: 'Plan a task for today',
} as const;
