export const MINUTES_IN_DAY = 24 * 60;

export const minutesAfter = (time: Date, minutes: number): Date =>
  new Date(time.getTime() + minutes * 60_000);

export const utcDate = (time: Date, daysLater = 0): string =>
  minutesAfter(time, daysLater * MINUTES_IN_DAY)
    .toISOString()
    .slice(0, 10);
