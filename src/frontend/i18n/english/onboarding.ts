export const onboarding = {
  step: 'Step {{step}} of {{total}}',
  continue: 'Continue',
  start: 'Start',
  areas: {
    title: 'What are you working on?',
    intro:
      'Small wins earn XP, and XP earns levels. What you pick comes first on Home, and nothing is hidden.',
    habits: { name: 'Habits', about: 'Streaks that build strength' },
    tasks: { name: 'Tasks', about: 'A board and a focus timer' },
    body: { name: 'Body', about: 'Workouts and measurements' },
    finance: { name: 'Finance', about: 'What is safe to spend' },
  },
  goal: {
    title: 'Set a daily goal',
    intro: 'A habit earns 10 XP, a task 10 to 40, and a focus session 5. You can change it later.',
    label: 'Daily goal',
    own: 'Or your own daily goal',
    unit: 'XP',
    easy: { name: 'Easy', about: 'Three habits and a task' },
    steady: { name: 'Steady', about: 'Four habits and three tasks' },
    driven: { name: 'Driven', about: 'A full, focused day' },
  },
  currency: {
    title: 'Pick your currency',
    intro: 'Budgets and goals are kept in it.',
    label: 'Currency',
    search: 'Search currencies',
    none: 'Try the currency’s three-letter code.',
    privacy: 'No account needed. Your records stay on this phone and work offline.',
  },
} as const;
