import type { Area } from '../../navigation/area';

export const progressArea: Area = { routes: {} };
