import { expect, test } from 'vitest';
import { askedEachMinute } from '../../../src/frontend/services/device/zonedClock';

test('a new time zone is noticed at the next minute, and at once on return to the app', () => {
  const phone = { zone: 'Europe/London', now: 0 };
  const lifecycle = { onChange: (listener) => (phone.comeBack = () => listener(true)) };
  const currentZone = askedEachMinute(
    () => phone.zone,
    () => phone.now,
    lifecycle,
  );
  expect(currentZone()).toBe('Europe/London');

  Object.assign(phone, { zone: 'Europe/Paris', now: 59_999 });
  expect(currentZone()).toBe('Europe/London');
  phone.now = 60_000;
  expect(currentZone()).toBe('Europe/Paris');

  phone.zone = 'Asia/Tokyo';
  phone.comeBack();
  expect(currentZone()).toBe('Asia/Tokyo');
});
