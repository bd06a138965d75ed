import { describe, expect, test } from 'vitest';
import { taskById } from '../../../src/frontend/application/selectors/tasks';
import { allRows } from '../../../src/frontend/domain/common/byMonth';
import { focusOnTask } from '../../../src/frontend/domain/focus/taskFocus';
import { DEFAULT_FOCUS_SETTINGS, msLeft, phaseEnd } from '../../../src/frontend/domain/focus/timer';
import { startPhone } from '../../support/phone';

const sessionsOf = (phone) => allRows(phone.state.focusSessions);
const activeOf = (phone) => phone.state.focusTimer.active;

async function startWorking(options = undefined) {
  const phone = await startPhone(options);
  phone.act('focus/start');
  return phone;
}

describe('the countdown', () => {
  test('runs on while the app is closed', async () => {
    const phone = await startWorking();
    await phone.restart('2027-01-08 10:10');
    expect(msLeft(activeOf(phone), phone.clock.now())).toBe(15 * 60_000);
  });

  test('takes a stored length that the settings would refuse', async () => {
    const phone = await startWorking({
      records: { focusSettings: { ...DEFAULT_FOCUS_SETTINGS, workMin: 1 } },
    });
    phone.act('focus/configure', { changes: { shortMin: 2 } });
    phone.wait(70);
    expect(sessionsOf(phone)).toMatchObject([{ plannedSec: 60, actualSec: 60, completed: true }]);
    expect(phone.xp).toBe(5);
  });

  test('stands still while paused', async () => {
    const phone = await startWorking();
    phone.goTo('2027-01-08 10:10');
    phone.act('focus/pause');
    await phone.restart('2027-01-08 10:30');
    phone.act('focus/resume');
    expect(phaseEnd(phone.state.focusTimer)).toBe(phone.instant('2027-01-08 10:45'));
    phone.goTo('2027-01-08 10:35');
    phone.act('focus/stop');
    expect(sessionsOf(phone)).toMatchObject([{ actualSec: 15 * 60, completed: false }]);
    expect([phone.xp, activeOf(phone)]).toEqual([0, null]);
  });

  test('pays for one session however long the person is away', async () => {
    const phone = await startWorking();
    await phone.restart('2027-01-08 18:00');
    await phone.restart();
    expect(sessionsOf(phone)).toMatchObject([{ actualSec: 1500, completed: true }]);
    expect([phone.xp, activeOf(phone)]).toEqual([5, null]);
  });

  test('is not shortened by a clock change or a flight', async () => {
    const phone = await startWorking({ at: '2027-03-14 01:50' });
    phone.goTo('2027-03-14 03:05');
    phone.flyTo('Asia/Kathmandu');
    expect(msLeft(activeOf(phone), phone.clock.now())).toBe(10 * 60_000);
  });

  test('ignores a second tap on Start or Stop', async () => {
    const phone = await startWorking();
    phone.wait(90);
    for (const type of ['focus/start', 'focus/stop', 'focus/stop']) phone.act(type);
    expect(sessionsOf(phone)).toMatchObject([{ actualSec: 90 }]);
  });
});

describe('cycles', () => {
  test('skipped work earns neither XP nor a cycle', async () => {
    const phone = await startWorking();
    phone.wait(1499);
    phone.act('focus/skip');
    expect(sessionsOf(phone)).toMatchObject([{ actualSec: 1499, completed: false }]);
    expect(phone.state.focusTimer).toMatchObject({ cyclesDone: 0, active: { phase: 'shortBreak' } });
    expect(phone.xp).toBe(0);
  });

  test('every fourth break is long, also across midnight', async () => {
    const phone = await startPhone({ at: '2027-01-08 23:00' });
    const breakMinutes = Array.from({ length: 5 }, () => {
      phone.act('focus/start');
      phone.wait(1500);
      const { plannedSec } = activeOf(phone);
      phone.wait(plannedSec);
      return plannedSec / 60;
    });
    expect(breakMinutes).toEqual([5, 5, 5, 15, 5]);
  });

  test('the next morning counts from one again', async () => {
    const phone = await startWorking();
    phone.goTo('2027-01-08 23:00');
    expect(phone.state.focusTimer.cyclesDone).toBe(1);
    phone.goTo('2027-01-09 07:00');
    expect(phone.state.focusTimer.cyclesDone).toBe(0);
  });
});

describe('settings', () => {
  test.each([
    ['workMin', 25, 5, 90],
    ['shortMin', 5, 1, 30],
    ['longMin', 15, 5, 60],
    ['cyclesBeforeLong', 4, 2, 8],
  ])('%s starts at %i and goes from %i to %i', async (name, initial, min, max) => {
    const phone = await startPhone();
    expect(phone.state.focusSettings[name]).toBe(initial);
    const refusals = [min - 1, min, max, max + 1].map(
      (value) => phone.attempt('focus/configure', { changes: { [name]: value } }).refused,
    );
    expect(refusals).toEqual(['outOfRange', undefined, undefined, 'outOfRange']);
    expect(phone.state.focusSettings[name]).toBe(max);
  });

  test('a change waits for the next phase', async () => {
    const phone = await startWorking();
    phone.act('focus/configure', { changes: { workMin: 5, shortMin: 10 } });
    phone.wait(1499);
    expect(activeOf(phone).phase).toBe('work');
    phone.wait(1);
    expect(activeOf(phone)).toMatchObject({ phase: 'shortBreak', plannedSec: 600 });
  });
});

describe('the linked task', () => {
  async function workOnTask() {
    const phone = await startPhone();
    const id = phone.addTask('Write');
    phone.act('focus/link', { taskId: id });
    phone.act('focus/start');
    phone.wait(600);
    return { phone, id };
  }

  test('moves to In progress, and keeps its minutes when another takes over', async () => {
    const { phone, id } = await workOnTask();
    expect(taskById(phone.state, id).column).toBe('doing');
    phone.act('focus/link', { taskId: phone.addTask('Call') });
    expect(focusOnTask(phone.state.focusSessions, id)).toMatchObject({ seconds: 600, completedCount: 0 });
    expect(activeOf(phone)).toBeNull();
  });

  test('stays linked once done until the timer has stopped', async () => {
    const { phone, id } = await workOnTask();
    phone.act('task/move', { id, column: 'done' });
    phone.act('focus/dropFinishedTask');
    phone.wait(3600);
    expect(sessionsOf(phone)).toMatchObject([{ taskId: id, completed: true }]);
    phone.act('focus/dropFinishedTask');
    expect(phone.state.focusTimer.taskId).toBeNull();
  });

  test('can be deleted under a running timer', async () => {
    const { phone, id } = await workOnTask();
    phone.act('task/delete', { id });
    phone.wait(900);
    expect(sessionsOf(phone)).toMatchObject([{ taskId: null, completed: true }]);
  });
});
