import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { livedBody } from '../../../dev/states/body';
import { createStory } from '../../../dev/states/story';
import { usualPlanFor } from '../../../src/frontend/domain/body/exercises';
import { BUNDLED_EXERCISES } from '../../../src/frontend/domain/body/library';
import { BODY_LIMITS, EQUIPMENT, MUSCLE_GROUPS } from '../../../src/frontend/domain/body/records';
import { latestRows } from '../../../src/frontend/domain/common/byMonth';
import { explain } from '../../../src/frontend/i18n/explain';
import { findExercises } from '../../../src/frontend/screens/body/exercises/findExercises';
import { startPhone } from '../../support/phone';
import { logSet, startWith } from './gym';

describe('the bundled file', () => {
  test('holds at least 80 exercises that fit the schema', () => {
    const sentences = z
      .array(
        z
          .string()
          .max(BODY_LIMITS.tipText)
          .regex(/^[A-Z].+\.$/),
      )
      .max(BODY_LIMITS.tips);
    const exercise = z.strictObject({
      id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
      name: z.string().min(1).max(BODY_LIMITS.name),
      muscleGroup: z.enum(MUSCLE_GROUPS),
      equipment: z.enum(EQUIPMENT),
      timed: z.boolean(),
      steps: sentences.min(3),
      mistakes: sentences.min(2),
    });
    expect(z.array(exercise).min(80).safeParse(BUNDLED_EXERCISES).error).toBeUndefined();
  });

  test.each(['id', 'name', 'steps', 'mistakes'])('repeats nothing in %s', (part) => {
    const texts = BUNDLED_EXERCISES.flatMap((exercise) => exercise[part]).map((text) => text.toLowerCase());
    expect(texts.filter((text, index) => texts.indexOf(text) !== index)).toEqual([]);
  });

  test.each(MUSCLE_GROUPS)('trains %s at the gym and at home', (group) => {
    const needsGym = BUNDLED_EXERCISES.filter(({ muscleGroup }) => muscleGroup === group).map(
      ({ equipment }) => ['barbell', 'cable', 'machine'].includes(equipment),
    );
    expect(new Set(needsGym)).toEqual(new Set([true, false]));
  });

  test('has every exercise of the start states', async () => {
    const { state, clock } = await startPhone();
    const { workoutTemplates, workoutSessions } = livedBody(state, createStory('heavy', clock, 1));
    expect(latestRows(workoutSessions, Infinity)).toHaveLength(1500);
    for (const { exerciseId, name, timed } of workoutTemplates.flatMap(({ items }) => items))
      expect(BUNDLED_EXERCISES.find(({ id }) => id === exerciseId)).toMatchObject({ name, timed });
  });
});

describe('search', () => {
  const namesFor = (text, muscleGroup = null) =>
    findExercises(BUNDLED_EXERCISES, { text, muscleGroup }).map(({ name }) => name);

  test.each([
    ['pushups', 'Push-up'],
    [' PULL UPS ', 'Pull-up'],
    ['crunches', 'Crunch'],
    ["farmer's", 'Farmer’s carry'],
    ['farmers carry', 'Farmer’s carry'],
    ['lat pull-down', 'Lat pulldown'],
    ['benchpress', 'Barbell bench press'],
    ['abs', 'Plank'],
    ['back', 'Back extension'],
  ])('"%s" finds %s first', (text, name) => {
    expect(namesFor(text)[0]).toBe(name);
  });

  test('finds each exercise all the way through typing its name', () => {
    for (const { name } of BUNDLED_EXERCISES)
      expect(
        [...name].every((_, end) => namesFor(name.slice(0, end + 1)).includes(name)),
        name,
      ).toBe(true);
  });

  test('keeps to the chosen muscle group', () => {
    expect(namesFor('deadlift', 'hamstrings')).toEqual(['Romanian deadlift', 'Single-leg Romanian deadlift']);
    expect(namesFor('deadlift', 'biceps')).toEqual([]);
  });
});

describe('a custom exercise', () => {
  const SLED = {
    name: ' Sled push ',
    muscleGroup: 'quads',
    equipment: 'other',
    timed: false,
    steps: '',
    mistakes: '',
  };

  test('takes pasted lists without their numbers, bullets and blank lines', async () => {
    const phone = await startPhone();
    phone.act('exercise/save', {
      ...SLED,
      steps: '1. Lean in\r\n\r\n2) Drive\n2.5 m a stride',
      mistakes: '• Standing up',
    });
    expect(phone.state.customExercises).toMatchObject([
      { name: 'Sled push', steps: ['Lean in', 'Drive', '2.5 m a stride'], mistakes: ['Standing up'] },
    ]);
  });

  test.each([
    ['name', '', 'This can’t be empty.'],
    ['steps', 'Push\n'.repeat(13), 'Use at most 12 lines.'],
    ['mistakes', `Short\n${'x'.repeat(201)}`, 'Line 2 is longer than 200 characters.'],
  ])('is refused for its %s', async (field, text, message) => {
    const refusal = (await startPhone()).attempt('exercise/save', { ...SLED, [field]: text });
    expect([refusal.field, explain(refusal)]).toEqual([field, message]);
  });

  test('is renamed in templates, and history outlives both it and its template', async () => {
    const phone = await startPhone();
    const id = phone.act('exercise/save', SLED);
    const templateId = startWith(phone, { id: 'item', ...usualPlanFor(phone.state.customExercises[0]) });
    logSet(phone, '100');
    phone.act('workout/finish');
    phone.act('exercise/save', { ...SLED, id, name: 'Heavy sled' });
    expect(phone.state.workoutTemplates[0].items[0].name).toBe('Heavy sled');

    phone.act('exercise/delete', { id });
    phone.act('template/delete', { id: templateId });
    await phone.restart();
    expect(phone.state).toMatchObject({ customExercises: [], workoutTemplates: [] });
    expect(latestRows(phone.state.workoutSessions, Infinity)).toMatchObject([
      { name: 'Monday', exercises: [{ name: 'Sled push', sets: [{ weightKg: 100, reps: 10 }] }] },
    ]);
  });
});
