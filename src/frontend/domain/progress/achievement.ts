/** An achievement as data. Its words are `achievements.<code>.name` and `.about` in the catalogue. */
export interface AchievementRule<Facts> {
  code: string;
  /** An Ionicons name. */
  icon: string;
  target: number;
  /** How far along the person is. It runs after every action while locked, so it caches by month. */
  measure(facts: Facts): number;
}
