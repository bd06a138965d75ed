import { thisWeeksChallenge } from '../../../src/frontend/application/selectors/rewards';
import { allRows } from '../../../src/frontend/domain/common/byMonth';

export const move = (phone, id, column) => phone.act('task/move', { id, column });

export const finishTasks = (phone, count, priority = 'low') =>
  Array.from({ length: count }, (_, index) => {
    const id = phone.addTask(`Task ${index}`, { priority });
    move(phone, id, 'done');
    return id;
  });

/** Works for that long, which completes a 25-minute phase, and leaves the timer idle. */
export function work(phone, minutes = 25) {
  phone.act('focus/start');
  phone.wait(minutes * 60);
  phone.act('focus/stop');
}

export function tickOnEach(phone, id, days) {
  for (const day of days) {
    phone.goTo(day);
    phone.tick(id);
  }
}

export const challengeOf = (phone) => thisWeeksChallenge(phone.state);

export const unlockedCodes = (phone) => phone.state.achievements.map(({ code }) => code);

export const eventsFrom = (phone, source) =>
  allRows(phone.state.xpEvents).filter(({ sourceType }) => sourceType === source);
