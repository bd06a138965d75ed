import type { MuscleGroup } from '../../../domain/body/records';

/** A figure on a 100 by 200 grid. Each part is one or more polygons on its left half, mirrored when drawn. */
type Side = Partial<Record<MuscleGroup | 'rest', readonly string[]>>;

const HEAD = '50,3 45,4 42,9 42,16 46,22 50,23';
const HAND = '14,101 19,102 18,110 13,111 12,106';
const KNEE = '37,140 44,140 43,145 37,145';
const FOOT = '37,187 41,187 42,194 33,195';
const UPPER_ARM = '31,50 24,54 21,66 22,71 28,69 32,57';
const LOWER_LEG = '36,149 43,149 45,160 41,183 37,183 33,160';
const EITHER_SIDE = {
  shoulders: ['35,34 28,36 24,43 24,50 31,46'],
  forearms: ['20,75 27,73 25,85 19,98 15,97 16,84'],
};

const FRONT: Side = {
  ...EITHER_SIDE,
  chest: ['39,36 48,36 48,51 41,54 35,50 34,45'],
  biceps: [UPPER_ARM],
  core: [
    '43,57 48,55 48,63 43,64',
    '43,68 48,67 48,74 43,74',
    '43,78 48,78 48,95 44,88',
    '35,56 39,58 39,85 36,82 37,70',
  ],
  quads: ['35,87 42,93 48,102 47,118 44,136 37,136 33,120 32,102'],
  rest: [HEAD, '45,26 50,27 50,32 39,32', HAND, KNEE, LOWER_LEG, FOOT],
};

const BACK: Side = {
  ...EITHER_SIDE,
  back: [
    '45,26 48,27 48,53 42,43 38,33',
    '35,44 39,46 46,59 40,72 37,67 35,55',
    '48,64 48,84 37,81 38,77 42,76',
  ],
  triceps: [UPPER_ARM],
  glutes: ['37,85 48,88 48,102 41,106 33,101 33,93'],
  hamstrings: ['32,106 41,110 48,107 47,119 44,136 37,136 33,120'],
  calves: [LOWER_LEG],
  rest: [HEAD, HAND, KNEE, FOOT],
};

const mirrored = (polygon: string): string => polygon.replace(/\d+(?=,)/g, (x) => String(100 - Number(x)));

const pathOf = (polygons: readonly string[]): string =>
  polygons.map((polygon) => `M${polygon}Z M${mirrored(polygon)}Z`).join(' ');

/** The figure from the side that shows the group, as one path for the group and one for all the rest. */
export function pathsFor(group: MuscleGroup): { lit: string; unlit: string } {
  const isWhole = group === 'fullBody';
  const { [group]: lit = [], ...others } = isWhole || group in FRONT ? FRONT : BACK;
  const rest = pathOf(Object.values<readonly string[]>(others).flat());
  return isWhole ? { lit: rest, unlit: '' } : { lit: pathOf(lit), unlit: rest };
}

const TORSO = '17 16 66 66';
const THIGHS = '17 80 66 66';

/** The square to show for a close-up. */
export const CLOSE_UPS: Record<MuscleGroup, string> = {
  chest: TORSO,
  back: '15 19 70 70',
  shoulders: TORSO,
  biceps: '14 18 72 72',
  triceps: '14 18 72 72',
  forearms: '7 30 86 86',
  core: '17 38 66 66',
  glutes: '20 66 60 60',
  quads: THIGHS,
  hamstrings: THIGHS,
  calves: '17 133 66 66',
  fullBody: '-12 -8 124 124',
};
