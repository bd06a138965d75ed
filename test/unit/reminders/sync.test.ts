import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { syncAlerts } from '../../../src/frontend/application/effects/alerts/sync';
import { NO_RECORDS } from '../../../src/frontend/application/state';
import { createMemoryAlerts } from '../../standIns/memoryAlerts';
import { startPhone } from '../../support/phone';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const settle = () => vi.advanceTimersByTimeAsync(1000);

async function startSync(options = undefined) {
  const phone = await startPhone();
  const alerts = createMemoryAlerts(options);
  let setInFront;
  const onChange = (listener) => {
    setInFront = listener;
    return () => undefined;
  };
  const { permission } = syncAlerts(phone.store, { alerts, clock: phone.clock, lifecycle: { onChange } });
  await settle();
  return {
    phone,
    alerts,
    permission,
    setInFront,
    async comeBack() {
      setInFront(true);
      await settle();
    },
    async addReminder() {
      const id = phone.addHabit('Read', { reminderTime: '18:00' });
      await settle();
      return { id, tonight: `habit:${id}:2027-01-08` };
    },
  };
}

describe('permission', () => {
  test('is asked for when the first alert is due to be set', async () => {
    const { phone, alerts } = await startSync({ status: 'askable' });
    phone.addHabit('Walk');
    await settle();
    expect(alerts.askCount).toBe(0);
    phone.act('focus/start');
    await settle();
    expect([alerts.askCount, alerts.waiting.size]).toEqual([1, 2]);
  });

  test.each(['denied', 'askable'])('is not asked for again after a no that leaves it %s', async (answer) => {
    const { phone, alerts, permission, addReminder, comeBack } = await startSync({
      status: 'askable',
      answer,
    });
    await addReminder();
    phone.act('focus/start');
    await comeBack();
    expect([alerts.askCount, alerts.waiting.size, permission.getState()]).toEqual([1, 0, 'denied']);
  });

  test('follows what is chosen in the phone’s settings', async () => {
    const { alerts, permission, addReminder, comeBack } = await startSync();
    await addReminder();
    alerts.status = 'denied';
    await comeBack();
    expect([alerts.waiting.size, permission.getState()]).toEqual([0, 'denied']);
    alerts.status = 'granted';
    await comeBack();
    expect([alerts.waiting.size, permission.getState()]).toEqual([60, 'granted']);
  });
});

describe('pending notifications', () => {
  test('never pass 64, and a tick rewrites only what it changed', async () => {
    const { phone, alerts, addReminder, comeBack } = await startSync();
    phone.act('focus/start');
    for (let count = 0; count < 20; count += 1) await addReminder();
    alerts.scheduleCount = 0;
    await comeBack();
    expect(alerts.scheduleCount).toBe(0);
    phone.tick(phone.state.habits[0].id);
    await settle();
    expect([alerts.scheduleCount, alerts.mostWaiting, alerts.waiting.has('focus:work')]).toEqual([
      2,
      62,
      true,
    ]);
  });

  test('follow a pause, a resume and a stop', async () => {
    const { phone, alerts } = await startSync();
    async function endAfter(type, time) {
      phone.goTo(`2027-01-08 ${time}`);
      phone.act(type);
      await settle();
      return [...alerts.waiting.values()].map(({ at }) => phone.clock.wallClockAt(at).time);
    }
    expect(await endAfter('focus/start', '10:00')).toEqual(['10:25', '10:30']);
    expect(await endAfter('focus/pause', '10:10')).toEqual([]);
    expect(await endAfter('focus/resume', '10:30')).toEqual(['10:45', '10:50']);
    expect(await endAfter('focus/stop', '10:31')).toEqual([]);
  });

  test('are updated at once when the app is left right after a tick', async () => {
    const { phone, alerts, addReminder, setInFront } = await startSync();
    const { id, tonight } = await addReminder();
    phone.tick(id);
    setInFront(false);
    await vi.advanceTimersByTimeAsync(0);
    expect(alerts.waiting.has(tonight)).toBe(false);
  });

  test('move to the local time after a flight', async () => {
    const { phone, alerts, addReminder, comeBack } = await startSync();
    const { tonight } = await addReminder();
    phone.flyTo('Europe/London');
    await comeBack();
    expect(alerts.waiting.get(tonight).at).toBe(Date.parse('2027-01-08T18:00:00Z'));
  });

  test('go when all data is deleted', async () => {
    const { phone, alerts, addReminder } = await startSync();
    await addReminder();
    await phone.store.replaceAll(NO_RECORDS);
    await settle();
    expect(alerts.waiting.size).toBe(0);
  });

  test('are all set when the system refuses one, and that one is tried again', async () => {
    const { alerts, addReminder, comeBack } = await startSync();
    const warn = vi.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    vi.spyOn(alerts, 'schedule').mockRejectedValueOnce(new Error('Failed to schedule'));
    await addReminder();
    expect([alerts.waiting.size, warn.mock.calls.length]).toEqual([59, 1]);
    await comeBack();
    expect(alerts.waiting.size).toBe(60);
  });
});

describe('an alert that the system is late with', () => {
  test('still rings, unless its habit is ticked first', async () => {
    const { phone, alerts, addReminder, comeBack } = await startSync();
    const { id, tonight } = await addReminder();
    phone.goTo('2027-01-08 18:20');
    await comeBack();
    expect([alerts.waiting.has(tonight), alerts.waiting.size]).toEqual([true, 60]);
    phone.tick(id);
    await settle();
    expect(alerts.waiting.has(tonight)).toBe(false);
  });

  test('outlives the phase it announces, but not by more than an hour', async () => {
    const { phone, alerts, comeBack } = await startSync();
    phone.act('focus/start');
    await settle();
    phone.goTo('2027-01-08 10:25');
    await settle();
    expect(alerts.waiting.has('focus:work')).toBe(true);
    phone.goTo('2027-01-08 11:31');
    await comeBack();
    expect(alerts.waiting.size).toBe(0);
  });
});
