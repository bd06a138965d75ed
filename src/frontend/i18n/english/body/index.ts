import { equipment, exercise, muscleAliases, muscles } from './exercises';
import { compare, entry, metrics, photo, trend } from './measurements';
import { live, rest, set, summary, template, week } from './workouts';

export const body = {
  title: 'Body',
  sections: { measurements: 'Measurements', workouts: 'Workouts', exercises: 'Exercises' },
  name: 'Name',
  history: 'History',
  noChange: 'No change',
  optional: 'Optional',
  inUnit: '{{name}} ({{unit}})',
  amount: '{{amount}}\u00a0{{unit}}',
  units: { label: 'Units', metric: 'kg and cm', imperial: 'lb and in' },
  metrics,
  home: {
    logWeight: 'Log weight',
    noWeight: 'Log your first weight',
    noWeightHint: 'One entry a week shows the trend',
  },
  trend,
  entry,
  photo,
  compare,
  muscles,
  muscleAliases,
  equipment,
  exercise,
  template,
  set,
  rest,
  live,
  week,
  summary,
} as const;

export const bodyRefusals = {
  unlikelyAmount: 'Enter {{min}} to {{max}} {{unit}}.',
  entryInFuture: 'Choose today or an earlier day.',
  nothingMeasured: 'Enter at least one value, or add a photo.',
  photoNotKept: 'The photo could not be saved. Free some space and try again.',
  tooManyTips: 'Use at most {{max}} lines.',
  tipTooLong: 'Line {{line}} is longer than {{max}} characters.',
  noExercises: 'Add at least one exercise.',
  tooManyExercises: 'A workout holds up to {{max}} exercises.',
  workoutUnderWay: 'End “{{name}}” before you start another.',
  noSetsLogged: 'Log a set first.',
} as const;

export const bodyAchievements = {
  firstWorkout: { name: 'First sweat', about: 'Finish a workout' },
  daysMeasured10: { name: 'On the record', about: 'Log measurements on 10 days' },
  workouts50: { name: 'Regular', about: 'Finish 50 workouts' },
  sets2500: { name: 'Forged', about: 'Log 2,500 sets' },
} as const;
