import type { Area } from '../../navigation/area';

export const bodyArea: Area = { routes: {} };
