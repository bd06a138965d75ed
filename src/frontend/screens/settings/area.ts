import type { Area } from '../../navigation/area';

export const settingsArea: Area = { routes: {} };
