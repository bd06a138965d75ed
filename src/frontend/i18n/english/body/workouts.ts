export const template = {
  new: 'New workout',
  edit: 'Edit workout',
  list: 'Your workouts',
  nameHint: 'Push day',
  start: 'Start',
  startNamed: 'Start {{name}}',
  addExercises: 'Add exercises',
  addChosen: 'Add {{count}} exercises',
  addChosen_one: 'Add 1 exercise',
  addChosen_zero: 'Choose exercises',
  removeExercise: 'Remove exercise',
  pickHint: 'Choose from the library, or add your own.',
  planHint: 'Tap an exercise to change its sets, reps and rest. Drag its handle to reorder.',
  restOf: '{{time}} rest',
  noRest: 'no rest',
  empty: {
    title: 'No workouts yet',
    body: 'Put a few exercises in order, then log each set with one tap.',
    action: 'Build a workout',
  },
  delete: {
    title: 'Delete “{{name}}”?',
    body: 'The times you did it stay in your history.',
    confirm: 'Delete workout',
  },
} as const;

export const set = {
  sets: 'Sets',
  reps: 'Reps',
  seconds: 'Seconds',
  count: '{{count, number}} sets',
  count_one: '1 set',
  repCount: '{{count}} reps',
  repCount_one: '1 rep',
  times: '{{what}}\u00a0×\u00a0{{reps}}',
  numbered: 'Set {{number}}',
  log: 'Log set {{number}} of {{total}}',
  add: 'Add a set',
  remove: 'Remove set',
} as const;

export const rest = {
  title: 'Rest',
  over: 'Rest is over',
  extend: '+{{seconds}} s',
  skip: 'Skip',
  skipName: 'Skip rest',
} as const;

export const live = {
  since: 'Under way since {{when}}',
  lastTime: 'Best set last time: {{set}}',
  firstTime: 'Your first time with this one',
  lifted: '{{weight}} lifted',
  resume: 'Resume workout',
  progress: 'Sets logged',
  done: '{{done}} of {{count}} sets',
  done_one: '{{done}} of 1 set',
  allDone: 'Every set is logged.',
  next: 'Next exercise',
  end: 'End',
  endName: 'End workout',
  endTitle: 'End this workout?',
  endBody: 'Finish keeps the {{count}} sets you logged. Discard deletes them.',
  endBody_one: 'Finish keeps the set you logged. Discard deletes it.',
  endBody_zero: 'No set is logged yet, so there is nothing to keep.',
  finish: 'Finish workout',
  discard: 'Discard workout',
  discarded: 'Workout discarded',
  goOn: 'Keep going',
} as const;

export const week = {
  title: 'This week',
  workouts: '{{count, number}} workouts',
  workouts_one: '1 workout',
  trained: '{{day}}: trained',
  untrained: '{{day}}: no workout',
  chart: 'Workouts by week',
} as const;

export const summary = {
  title: 'Workout',
  finished: 'Workout done',
  done: 'Done',
  time: 'Time',
  lifted: 'Lifted',
  record: 'New best',
  delete: {
    title: 'Delete this workout?',
    body: 'Its sets leave your history and your charts for good.',
    confirm: 'Delete from history',
  },
} as const;
