export const focus = {
  title: 'Focus',
  phase: { work: 'Work', shortBreak: 'Short break', longBreak: 'Long break' },
  cycle: 'Cycle {{cycle}} of {{total}}',
  itemTicked: 'Item ticked',
  start: 'Start',
  pause: 'Pause',
  resume: 'Resume',
  skip: 'Skip',
  stop: 'Stop',
  workDone: 'Session complete. Is the task finished?',
  completeTask: 'Complete task',
  alert: {
    work: { title: 'Focus session complete', body: '+{{xp}} XP. Your break has started.' },
    break: { title: 'Break is over', body: 'Start the next session when you are ready.' },
  },
} as const;
