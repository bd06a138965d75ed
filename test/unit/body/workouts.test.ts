import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dailyBests, effortsAt, recordSetIn } from '../../../src/frontend/domain/body/efforts';
import {
  liftedKg,
  secondsTrained,
  setsDone,
  workoutsInWeek,
} from '../../../src/frontend/domain/body/history';
import { latestRows } from '../../../src/frontend/domain/common/byMonth';
import { expectedSets, setsPlanned } from '../../../src/frontend/domain/body/liveWorkout';
import { ZONES, startPhone } from '../../support/phone';
import { ENGLISH, logSet, planned, startWith, switchUnits, train } from './gym';

const BENCH = planned('Bench');
const inHand = ({ state: { liveWorkout } }) => liveWorkout.exercises[liveWorkout.current];
const offers = (phone) => expectedSets(inHand(phone)).map(({ weightKg, reps }) => `${weightKg}x${reps}`);
const pastOf = (phone) => latestRows(phone.state.workoutSessions, Infinity);

test.each([
  [{ name: ' ' }, 'required'],
  [{ name: 'x'.repeat(61) }, 'tooLong'],
  [{ items: [] }, 'noExercises'],
  [{ items: Array(31).fill(BENCH) }, 'tooManyExercises'],
  [{ items: [{ ...BENCH, sets: 0 }] }, 'outOfRange'],
  [{ id: 'deleted' }, 'gone'],
])('faulty template %# is refused', async (fault, refused) => {
  const phone = await startPhone();
  expect(phone.attempt('template/save', { name: 'Push', items: [BENCH], ...fault }).refused).toBe(refused);
});

describe('logging', () => {
  test('a restart after 7 of 12 sets goes on with the 8th, and with its rest', async () => {
    const phone = await startPhone();
    startWith(phone, ...['Squat', 'Bench', 'Row'].map((name) => planned(name, { sets: 4 })));
    for (let set = 0; set < 7; set += 1) logSet(phone, '60');
    await phone.restart('2027-01-08 10:01');
    const live = phone.state.liveWorkout;
    expect([setsDone(live), setsPlanned(live)]).toEqual([7, 12]);
    expect([inHand(phone).name, inHand(phone).sets.length]).toEqual(['Bench', 3]);
    expect(live.rest.endsAt - phone.clock.now()).toBe(30_000);
  });

  test('0 kg and a blank weight are both body weight', async () => {
    const phone = await startPhone();
    startWith(phone, BENCH);
    for (const weight of ['0', '62,5', '']) logSet(phone, weight);
    expect(offers(phone)).toEqual(['0x8', '62.5x8', '0x8']);
  });

  test.each([
    ['935', '8', 'weightKg', 'unlikelyAmount'],
    ['-5', '8', 'weightKg', 'unlikelyAmount'],
    ['60', '-3', 'reps', 'outOfRange'],
    ['60', '0', 'reps', 'outOfRange'],
    ['60', '7.5', 'reps', 'tooManyDecimals'],
    ['60', '', 'reps', 'required'],
  ])('"%s" for "%s" reps is refused', async (weight, reps, field, refused) => {
    const phone = await startPhone();
    startWith(phone, BENCH);
    expect(logSet(phone, weight, reps)).toMatchObject({ field, refused });
    expect(inHand(phone).sets).toEqual([]);
  });

  test('a skipped exercise comes round again, and the last set starts no rest', async () => {
    const phone = await startPhone();
    startWith(phone, ...['Squat', 'Bench', 'Row'].map((name) => planned(name, { sets: 1 })));
    phone.act('workout/turnTo', { index: 1 });
    logSet(phone);
    expect(inHand(phone).name).toBe('Row');
    logSet(phone);
    expect(inHand(phone).name).toBe('Squat');
    phone.act('rest/extend');
    expect(phone.state.liveWorkout.rest).toEqual({ seconds: 105, endsAt: phone.clock.now() + 105_000 });
    logSet(phone);
    expect(phone.state.liveWorkout.rest).toBeNull();
  });

  test('correcting the reps in other units keeps the weight exact', async () => {
    const phone = await startPhone();
    startWith(phone, BENCH);
    logSet(phone, '61.25');
    switchUnits(phone, 'imperial');
    phone.act('set/correct', { index: 0, typed: { reps: '6' }, marks: ENGLISH });
    logSet(phone);
    expect(inHand(phone).sets).toEqual(Array(2).fill({ weightKg: 61.25, reps: 6 }));
  });

  test('neither a second start nor an undone discard costs a set', async () => {
    const phone = await startPhone();
    const other = phone.act('template/save', { name: 'Legs', items: [BENCH] });
    const templateId = startWith(phone, BENCH);
    logSet(phone, '60');
    const live = phone.state.liveWorkout;
    phone.act('workout/start', { templateId });
    expect(phone.attempt('workout/start', { templateId: other }).refused).toBe('workoutUnderWay');
    expect(phone.state.liveWorkout).toBe(live);
    phone.act('workout/discard');
    expect(phone.state.liveWorkout).toBeNull();
    phone.act('workout/restore', { live });
    expect(phone.state.liveWorkout).toBe(live);
  });

  test('any run of taps stays within the plan and survives a restart', async () => {
    const taps = fc.constantFrom(
      'set/log',
      'set/log',
      'set/remove',
      'set/planExtra',
      'workout/turnTo',
      'rest/skip',
    );
    await fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(taps, fc.nat(3)), { minLength: 15 }), async (run) => {
        const phone = await startPhone();
        startWith(phone, BENCH, planned('Row', { sets: 19 }));
        for (const [type, index] of run) phone.act(type, { index, typed: {}, marks: ENGLISH });
        const live = phone.state.liveWorkout;
        expect(inHand(phone)).toBeDefined();
        expect(
          live.exercises.filter(({ sets, targetSets }) => sets.length > targetSets || targetSets > 20),
        ).toEqual([]);
        await phone.restart();
        expect(phone.state.liveWorkout).toEqual(live);
      }),
    );
  });
});

describe('what is filled in', () => {
  test('is last time’s sets, and a changed straight weight carries on', async () => {
    const phone = await startPhone();
    train(phone, BENCH, [
      ['60', '8'],
      ['60', '7'],
      ['60', '6'],
    ]);
    startWith(phone, BENCH);
    expect(offers(phone)).toEqual(['60x8', '60x7', '60x6']);
    logSet(phone, '62.5');
    phone.act('set/planExtra');
    expect(offers(phone)).toEqual(['62.5x8', '62.5x7', '62.5x6', '62.5x6']);
  });

  test('keeps the steps of a pyramid', async () => {
    const phone = await startPhone();
    train(phone, BENCH, [['40'], ['60'], ['80']]);
    startWith(phone, BENCH);
    logSet(phone, '45');
    expect(offers(phone)).toEqual(['45x8', '60x8', '80x8']);
  });

  test('comes from the same rep target, or else takes the latest weight', async () => {
    const phone = await startPhone();
    train(phone, { ...BENCH, reps: 12 }, [['50', '11']]);
    train(phone, { ...BENCH, reps: 3 }, [['90']]);
    startWith(phone, { ...BENCH, sets: 1, reps: 12 }, { ...BENCH, id: 'again', sets: 1, reps: 5 });
    expect(offers(phone)).toEqual(['50x11']);
    logSet(phone);
    expect(offers(phone)).toEqual(['90x5']);
  });
});

describe('finishing', () => {
  test('needs a set, keeps only what was done, and leaves holds out of the total', async () => {
    const phone = await startPhone();
    startWith(phone, planned('Carry', { timed: true, sets: 1, reps: 40 }), BENCH, planned('Row'));
    expect(phone.attempt('workout/finish').refused).toBe('noSetsLogged');
    logSet(phone, '30');
    logSet(phone, '60');
    phone.wait(600);
    phone.act('workout/finish');
    const [session] = pastOf(phone);
    expect(session.exercises.map(({ name }) => name)).toEqual(['Carry', 'Bench']);
    expect([secondsTrained(session), liftedKg(session), phone.state.liveWorkout]).toEqual([600, 480, null]);
    expect(phone.state.achievements).toMatchObject([{ code: 'firstWorkout' }]);
  });

  test.each(ZONES)(
    'a workout forgotten overnight in %s ends at its last set, on the day it began',
    async (zone) => {
      const phone = await startPhone({ zone, at: '2027-01-31 23:40' });
      startWith(phone, BENCH);
      phone.wait(2400);
      logSet(phone, '60');
      await phone.restart('2027-02-01 09:00');
      phone.act('workout/finish');
      expect(workoutsInWeek(phone.state.workoutSessions, '2027-01-25').map(secondsTrained)).toEqual([2400]);
      expect(workoutsInWeek(phone.state.workoutSessions, '2027-02-01')).toEqual([]);
    },
  );

  test('a best is heavier, or as heavy for more reps, and follows a deletion', async () => {
    const phone = await startPhone({ at: '2026-12-30' });
    for (const top of [
      ['60', '8'],
      ['60', '8'],
      ['65', '5'],
      ['60', '9'],
      ['65', '6'],
    ])
      train(phone, BENCH, [['40'], top]);
    const records = () =>
      pastOf(phone)
        .map((session) => recordSetIn(phone.state.workoutSessions, session, session.exercises[0]) ?? '-')
        .reverse()
        .join('');
    expect(records()).toBe('--1-1');
    expect(workoutsInWeek(phone.state.workoutSessions, '2026-12-28')).toHaveLength(5);
    phone.act('workout/delete', { id: pastOf(phone)[2].id });
    expect(records()).toBe('--11');
    const chart = dailyBests(effortsAt(phone.state.workoutSessions, 'Bench', false), 'weightKg');
    expect(chart.map(({ value }) => value)).toEqual([60, 60, 60, 65]);
  });
});
