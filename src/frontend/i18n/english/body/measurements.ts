export const metrics = {
  weightKg: 'Weight',
  waistCm: 'Waist',
  chestCm: 'Chest',
  hipsCm: 'Hips',
  armCm: 'Arm',
  thighCm: 'Thigh',
} as const;

export const trend = {
  metric: 'Measurement',
  span: 'Period',
  spans: { month: 'Month', quarter: '3 months', year: 'Year', all: 'All' },
  over: { month: 'Past month', quarter: 'Past 3 months', year: 'Past year', all: 'All time' },
  lowest: 'Lowest',
  highest: 'Highest',
  never: 'Not measured yet',
  noneInSpan: 'Nothing measured in this period',
} as const;

export const entry = {
  add: 'Add entry',
  new: 'New entry',
  edit: 'Edit entry',
  count: '{{count, number}} entries',
  count_one: '1 entry',
  date: 'Date',
  tape: 'Tape measure',
  empty: {
    title: 'No measurements yet',
    body: 'Note where you are today, and watch the line move over the months.',
    action: 'Log your first entry',
  },
  delete: {
    title: 'Delete this entry?',
    body: 'Its values and its photo go for good.',
    confirm: 'Delete entry',
  },
} as const;

export const photo = {
  title: 'Progress photo',
  from: 'Progress photo, {{day}}',
  add: 'Add photo',
  replace: 'Replace',
  remove: 'Remove',
  private: 'It stays on this phone, without its location.',
  denied:
    'Hardwon has no access to your photos, so none can be added. You can allow it in your phone’s settings.',
  unreadable: 'That file could not be read as a picture. Try another.',
  none: 'No photo',
  missing: 'Photo not found',
} as const;

export const compare = {
  title: 'Compare',
  hint: 'Two entries, side by side',
  needsTwo: 'Add a second entry first',
  earlier: 'Before',
  later: 'After',
  apart: '{{count, number}} days apart',
  apart_one: '1 day apart',
  apart_zero: 'On the same day',
  nothingShared: 'No value is in both entries',
  fromTo: '{{from}} → {{to}}',
  unmeasured: 'not measured',
} as const;
