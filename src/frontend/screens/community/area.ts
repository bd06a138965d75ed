import type { Area } from '../../navigation/area';

export const communityArea: Area = { routes: {} };
