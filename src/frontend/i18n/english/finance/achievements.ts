export const financeAchievements = {
  transactions50: { name: 'Bookkeeper', about: 'Record 50 transactions' },
  monthsPlanned3: { name: 'Down to zero', about: 'Mark 3 zero-based months as planned' },
  contributions12: { name: 'Steady saver', about: 'Put money into your goals 12 times' },
  savingsGoalReached: { name: 'Fully funded', about: 'Save until a goal reaches its target' },
} as const;
