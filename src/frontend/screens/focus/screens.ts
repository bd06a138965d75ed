export { FocusScreen } from './FocusScreen';
export { FocusStatsScreen } from './stats/FocusStatsScreen';
