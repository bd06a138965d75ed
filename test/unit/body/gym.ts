export const ENGLISH = { decimal: '.', group: ',' };
export const GERMAN = { decimal: ',', group: '.' };

export const entryForm = (phone, typed, details = {}) => ({
  date: phone.state.today,
  photoName: null,
  typed,
  marks: ENGLISH,
  ...details,
});

export const switchUnits = (phone, units) => phone.act('profile/setPreferences', { changes: { units } });

export const planned = (name, details = {}) => ({
  id: name,
  exerciseId: name,
  name,
  timed: false,
  sets: 3,
  reps: 8,
  restSec: 90,
  ...details,
});

/** Saves a template with these items and starts it. Returns the template's id. */
export function startWith(phone, ...items) {
  const templateId = phone.act('template/save', { name: 'Monday', items });
  phone.act('workout/start', { templateId });
  return templateId;
}

export const logSet = (phone, weightKg = undefined, reps = undefined) =>
  phone.attempt('set/log', { typed: { weightKg, reps }, marks: ENGLISH });

/** A whole workout of one exercise, from `[weight, reps]` as typed. */
export function train(phone, item, sets) {
  startWith(phone, { ...item, sets: sets.length });
  for (const set of sets) logSet(phone, ...set);
  phone.act('workout/finish');
  phone.wait(86_400);
}
