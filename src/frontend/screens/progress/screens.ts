export { AchievementsScreen } from './achievements/AchievementsScreen';
export { PastWeeksScreen } from './challenges/PastWeeksScreen';
export { XpHistoryScreen } from './history/XpHistoryScreen';
