import { WEEKDAYS, addDays } from '../../../src/frontend/domain/calendar/day';
import { monthOf } from '../../../src/frontend/domain/calendar/month';
import { allRows } from '../../../src/frontend/domain/common/byMonth';

const marks = { decimal: '.', group: ',', signs: [] };

const NAMES = [
  'Read',
  ' Café  crème ',
  '🔥'.repeat(40),
  'x'.repeat(130),
  '',
  '"quoted" \\ \u0000 \ud83d',
  'two\nlines',
];

function taskActions(state, { pick, between, chance }) {
  const task = pick([...allRows(state.tasks), state.taskDraft, state.taskDraft]) ?? state.taskDraft;
  if (!task) return { 'task/begin': { dueToday: chance(0.5) } };
  const { id, title, checklist } = task;
  const item = { id, itemId: checklist[0]?.id ?? 'gone' };
  const deadline = { day: state.today, time: pick([null, '17:00']), reminder: pick([null, 'dayBefore']) };
  return {
    'task/typeTitle': { id, text: pick(NAMES), original: title },
    'task/typeNotes': { id, text: pick(NAMES) },
    'task/choose': { id, details: { priority: pick(['low', 'high']), deadline } },
    'task/move': { id, column: pick(['todo', 'doing', 'done', 'done']), afterId: null },
    'task/duplicate': { id },
    [pick(['task/leave', 'task/delete'])]: { id },
    [pick(['checklist/typeLine', 'checklist/enterLine'])]: { id, text: pick([...NAMES, 'y'.repeat(501)]) },
    'checklist/typeItem': { ...item, text: pick(['Milk', 'y'.repeat(501)]), original: 'Milk' },
    [pick(['checklist/tick', 'checklist/remove'])]: { ...item, done: between(0, 1) === 1 },
  };
}

function habitActions({ habits, today }, { pick, between, chance, idIn }) {
  const id = idIn(habits);
  const weekdays = WEEKDAYS.filter(() => chance(0.7));
  return {
    'habit/save': {
      id,
      name: pick(NAMES),
      icon: 'book',
      weekdays,
      reminderTime: pick([null, '07:30']),
      message: pick(NAMES),
    },
    'habit/tick': { id, day: addDays(today, -between(0, 6)), done: chance(0.8) },
    [pick(['habit/pause', 'habit/resume', 'habit/resume', 'habit/delete'])]: { id },
  };
}

const focusActions = ({ tasks }, { pick, between, idIn }) => ({
  'focus/start': {},
  [pick(['focus/pause', 'focus/resume', 'focus/skip', 'focus/stop'])]: {},
  'focus/link': { taskId: idIn(allRows(tasks)) ?? null },
  'focus/configure': { changes: { workMin: between(5, 90) } },
  'profile/setDailyGoal': { xp: pick([10, 10_000]) },
  'profile/setPreferences': { changes: { units: pick(['metric', 'imperial']) } },
});

function bodyActions(state, { pick, between, chance, idIn }) {
  const name = pick(NAMES);
  const typed = { weightKg: pick(['44.1', '82,4', '500', '1102.3', '']), armCm: pick(['', '39.3']) };
  const exerciseId = idIn(state.customExercises) ?? 'plank';
  const item = {
    id: 'item',
    exerciseId,
    name: 'Plank',
    timed: chance(0.5),
    sets: 2,
    reps: 8,
    restSec: pick([0, 600]),
  };
  const date = addDays(state.today, -between(0, 40));
  return {
    [chance(0.7) ? 'measurement/save' : 'measurement/delete']: {
      id: idIn(allRows(state.measurements)),
      date,
      photoName: null,
      typed,
      marks,
    },
    [chance(0.7) ? 'exercise/save' : 'exercise/delete']: {
      id: idIn(state.customExercises),
      name,
      muscleGroup: 'core',
      equipment: 'band',
      timed: false,
      steps: pick(NAMES),
      mistakes: '',
    },
    [chance(0.8) ? 'template/save' : 'template/delete']: {
      id: idIn(state.workoutTemplates),
      name,
      items: [item],
    },
    'workout/start': { templateId: idIn(state.workoutTemplates) ?? 'gone' },
    'set/log': { typed: { reps: '8', weightKg: pick(['', '62.5']) }, marks },
    [pick(['rest/extend', 'set/planExtra', 'set/remove', 'workout/finish', 'workout/finish'])]: { index: 0 },
  };
}

function moneyActions(state, { pick, between, chance, idIn }) {
  const { accounts, envelopes, financeGoals, plannedBills, incomePlan, today } = state;
  const amount = pick(['1', '16.90', '0.01', '500', '10000000000']);
  const date = addDays(today, between(-20, 20));
  const form = {
    name: pick(NAMES),
    amount,
    marks,
    accountId: idIn(accounts),
    envelopeId: idIn(envelopes),
    month: monthOf(date),
  };
  const places = [...accounts, ...financeGoals];
  const filing = {
    kind: pick(['expense', 'income', 'transfer']),
    category: pick(NAMES),
    note: pick(NAMES),
    date,
  };
  const rarely = (seldom, usually) => (chance(0.2) ? seldom : usually);
  return {
    [rarely('account/remove', 'account/save')]: {
      ...form,
      id: idIn(accounts),
      kind: 'bank',
      balance: pick(['0', '-300', '900']),
    },
    [rarely('transaction/delete', 'transaction/save')]: {
      ...form,
      ...filing,
      id: idIn(allRows(state.transactions)),
      fromId: idIn(places),
      toId: idIn(places),
    },
    [rarely('envelope/delete', 'envelope/save')]: { ...form, id: idIn(envelopes), allocated: amount },
    [rarely('bill/delete', pick(['bill/save', 'bill/save', 'bill/pay', 'bill/settle']))]: {
      ...form,
      id: idIn(plannedBills),
      dueDay: '31',
      settled: true,
    },
    [rarely('financeGoal/delete', pick(['financeGoal/save', 'financeGoal/save', 'financeGoal/move']))]: {
      ...form,
      id: idIn(financeGoals),
      target: '900',
      saved: '',
      frequency: pick(['off', 'weekly', 'monthly']),
      nextRun: date,
      way: pick(['add', 'withdraw']),
    },
    'incomePlan/save': { marks, expectedAmount: amount, nextPayday: date, frequency: 'weekly' },
    'payday/receive': { ...form, payday: incomePlan?.nextPayday ?? today, category: 'Pay' },
    [rarely('currency/change', 'budget/setMethod')]: {
      currency: pick(['USD', 'JPY', 'KWD']),
      mayRound: true,
      method: pick(['envelope', 'zeroBased']),
    },
  };
}

const SUBJECTS = [
  taskActions,
  taskActions,
  habitActions,
  focusActions,
  bodyActions,
  moneyActions,
  moneyActions,
];

/** Does something that a person might, which the app may refuse, or lets time pass. */
export function actAtRandom(phone) {
  const { pick, chance } = phone.dice;
  if (chance(0.04)) return phone.wait(pick([90, 3000, 86_400, 9 * 86_400]));
  if (chance(0.005)) return phone.flyTo(pick(['Pacific/Kiritimati', 'Pacific/Pago_Pago']));
  const idIn = (rows) => (rows.length > 0 && chance(0.8) ? pick(rows).id : undefined);
  phone.attempt(...pick(Object.entries(pick(SUBJECTS)(phone.state, { ...phone.dice, idIn }))));
}

/** Adds an entry with a photo of made-up bytes, and returns the photo's name. */
export function addPhoto(phone, bytes = Uint8Array.from({ length: 600 }, () => phone.dice.between(0, 255))) {
  const photoName = `${phone.newId()}.jpg`;
  phone.photos.set(photoName, bytes);
  phone.act('measurement/save', { date: phone.state.today, photoName, typed: {}, marks });
  return photoName;
}
