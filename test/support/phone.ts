import { openStore } from '../../src/frontend/application/store';
import { toDocuments } from '../../src/frontend/application/persistence/documents';
import { NO_RECORDS } from '../../src/frontend/application/state';
import { WEEKDAYS } from '../../src/frontend/domain/calendar/day';
import { totalXp } from '../../src/frontend/domain/xp/ledger';
import { createZonedClock } from '../../src/frontend/services/device/zonedClock';
import { createMemoryRepository } from '../standIns/memoryRepository';

/** Either side of the date line, with clock changes by an hour, by half an hour and at midnight. */
export const ZONES = [
  'America/New_York',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Australia/Lord_Howe',
  'America/Havana',
  'Asia/Kathmandu',
];

/** The real store on an in-memory repository, with a clock that the test sets. Times are `YYYY-MM-DD HH:mm`. */
export async function startPhone({
  at = '2027-01-08 10:00',
  zone = ZONES[0],
  records = undefined,
  repository = createMemoryRepository(),
  focusAreas = ['habits', 'tasks'],
} = {}) {
  let now = 0;
  let idCount = 0;
  const clock = createZonedClock(
    () => now,
    () => zone,
  );
  const instant = (text) => clock.instantOf({ day: text.slice(0, 10), time: text.slice(11) || '10:00' });
  const services = { repository, clock, newId: () => `id${(idCount += 1)}` };
  now = instant(at);
  if (records)
    await repository.replace(
      toDocuments({ ...NO_RECORDS, ...(typeof records === 'function' ? records(clock) : records) }),
    );

  const lateDamage = [];
  const open = () => openStore(services, (failure) => lateDamage.push(failure));

  const phone = {
    lateDamage,
    ...services,
    instant,
    store: await open(),
    get state() {
      return phone.store.getState();
    },
    get xp() {
      return totalXp(phone.state.xpEvents);
    },
    /** Returns the outcome, which may be a refusal. */
    attempt: (type, payload = {}) => phone.store.send({ type, ...payload }),
    /** Returns the id of what was created, and throws on a refusal. */
    act(type, payload = {}) {
      const outcome = phone.attempt(type, payload);
      if (outcome.refused) throw new Error(`${type} was refused: ${outcome.refused}`);
      return outcome.id;
    },
    goTo(text) {
      now = instant(text);
      phone.act('time/catchUp');
    },
    wait(seconds) {
      now += seconds * 1000;
      phone.act('time/catchUp');
    },
    flyTo(otherZone) {
      zone = otherZone;
      phone.act('time/catchUp');
    },
    async restart(text = undefined) {
      await phone.store.saver.flush();
      if (text) now = instant(text);
      phone.store = await open();
    },
    addTask(text, details = {}) {
      phone.act('task/begin');
      const { id } = phone.state.taskDraft;
      phone.act('task/typeTitle', { id, text, original: '' });
      phone.act('task/choose', { id, details });
      return id;
    },
    addHabit: (name, details = {}) =>
      phone.act('habit/save', {
        name,
        icon: 'book',
        weekdays: WEEKDAYS,
        reminderTime: null,
        message: '',
        ...details,
      }),
    tick: (id, day = phone.state.today, done = true) => phone.act('habit/tick', { id, day, done }),
  };
  if (phone.state.profile.createdAt === null)
    phone.act('profile/onboard', { focusAreas, dailyGoal: 100, currency: 'USD', units: 'metric' });
  return phone;
}
