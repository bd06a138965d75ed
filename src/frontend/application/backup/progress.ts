/** Hears how much is done, from 0 to 1. The work waits for it, and stops if it rejects. */
export type Report = (share: number) => Promise<void>;

/** The report for a stage that takes up this stretch of the whole. */
export const stretch =
  (report: Report, from: number, to: number): Report =>
  (share) =>
    report(from + share * (to - from));
