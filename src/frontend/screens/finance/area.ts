import type { Area } from '../../navigation/area';

export const financeArea: Area = { routes: {} };
