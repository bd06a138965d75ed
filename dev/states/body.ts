import type {
  Measurement,
  PerformedExercise,
  TemplateItem,
  WorkoutSession,
  WorkoutTemplate,
} from '../../src/frontend/domain/body/records';
import { weekdayOf } from '../../src/frontend/domain/calendar/day';
import { MS_IN_MINUTE, clockTime } from '../../src/frontend/domain/calendar/wallClock';
import { groupByMonth } from '../../src/frontend/domain/common/byMonth';
import type { Chapter, Story } from './story';

const WORKOUT_COUNTS = { sample: 120, heavy: 1500 };

/** An exercise of the library, its plan, and the weight reached by today. */
type Line = [name: string, sets: number, reps: number, restSec: number, kg: number];

const PLANS: Record<string, readonly Line[]> = {
  'Push day': [
    ['Barbell bench press', 4, 8, 120, 80],
    ['Overhead press', 3, 8, 120, 47.5],
    ['Incline dumbbell press', 3, 10, 90, 27.5],
    ['Lateral raise', 3, 15, 60, 10],
    ['Triceps pushdown', 3, 12, 60, 32.5],
  ],
  'Pull day': [
    ['Deadlift', 3, 5, 180, 140],
    ['Pull-up', 4, 8, 120, 0],
    ['Seated cable row', 3, 10, 90, 65],
    ['Face pull', 3, 15, 60, 22.5],
    ['Hammer curl', 3, 12, 60, 15],
  ],
  'Leg day': [
    ['Back squat', 4, 6, 180, 110],
    ['Romanian deadlift', 3, 10, 120, 85],
    ['Leg press', 3, 12, 90, 180],
    ['Standing calf raise', 3, 15, 60, 70],
    ['Plank', 3, 60, 45, 0],
  ],
};

const REACHED_KG = new Map(Object.values(PLANS).flatMap((lines) => lines.map((line) => [line[0], line[4]])));

const templatesFor = (story: Story): WorkoutTemplate[] =>
  Object.entries(PLANS).map(([title, lines]) => ({
    id: story.id(),
    name: title,
    items: lines.map(([name, sets, reps, restSec]) => {
      const exerciseId = name.toLowerCase().replaceAll(' ', '-');
      return { id: story.id(), exerciseId, name, timed: name === 'Plank', sets, reps, restSec };
    }),
  }));

/** `progress` runs from 0 on the first day to 1 today. */
function performed(
  { exerciseId, name, timed, sets, reps }: TemplateItem,
  progress: number,
  story: Story,
): PerformedExercise {
  const weightKg = 2.5 * Math.round(((REACHED_KG.get(name) ?? 0) * (0.65 + 0.35 * progress)) / 2.5);
  const logged = Array.from({ length: sets }, (_, index) => ({
    weightKg,
    reps: reps - story.between(0, Math.min(index, 1)),
  }));
  return { exerciseId, name, timed, targetReps: reps, sets: logged };
}

function sessionsFor(templates: readonly WorkoutTemplate[], story: Story): WorkoutSession[] {
  const perDay = WORKOUT_COUNTS[story.size] / story.pastDays.length;
  const days = story.pastDays.filter(
    (_, index) => Math.round((index + 1) * perDay) > Math.round(index * perDay),
  );
  return days.map((date, index) => {
    const { id: templateId, name, items } = templates[index % templates.length] as WorkoutTemplate;
    const time = clockTime(story.pick([7, 18, 18, 19]), story.between(0, 59));
    const startedAt = story.instant(date, time);
    const endedAt = startedAt + story.between(44, 68) * MS_IN_MINUTE;
    const exercises = items.map((item) => performed(item, index / days.length, story));
    return { id: story.id(), templateId, name, date, time, startedAt, endedAt, exercises };
  });
}

/** The scales every Monday, and the tape every fourth. */
function measurementsFor(story: Story): Measurement[] {
  const mondays = story.pastDays.filter((day) => weekdayOf(day) === 1);
  return mondays.map((date, index) => {
    const drifting = (from: number, to: number): number =>
      Math.round(10 * (from + ((to - from) * index) / mondays.length) + story.between(-3, 3)) / 10;
    const isTaped = index === 0 || (mondays.length - 1 - index) % 4 === 0;
    const taped = (from: number, to: number): number | null => (isTaped ? drifting(from, to) : null);
    return {
      id: story.id(),
      date,
      weightKg: drifting(89, 80),
      waistCm: taped(97, 86),
      chestCm: taped(102, 105),
      hipsCm: taped(104, 99),
      armCm: taped(34, 37),
      thighCm: taped(58, 60),
      photoName: null,
    };
  });
}

export const livedBody: Chapter = (records, story) => {
  const workoutTemplates = templatesFor(story);
  return {
    ...records,
    workoutTemplates,
    workoutSessions: groupByMonth(sessionsFor(workoutTemplates, story), ({ date }) => date),
    measurements: groupByMonth(measurementsFor(story), ({ date }) => date),
  };
};
