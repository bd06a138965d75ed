import { getRandomValues } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';
import type { Weekday } from '../../domain/calendar/day';
import type { Services } from '../types';
import type { Lifecycle, Region } from '../types/system';
import { askedEachMinute, createZonedClock } from './zonedClock';

const ID_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz-_';

/** 60 random bits in 10 characters: ids repeat in every XP event, so they are kept short. */
const newId = (): string =>
  Array.from(getRandomValues(new Uint8Array(10)), (byte) => ID_ALPHABET[byte % 64]).join('');

const lifecycle: Lifecycle = {
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(status === 'active'));
    return () => subscription.remove();
  },
};

function readRegion(): Region {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  const system = locale.measurementSystem ?? (locale.regionCode === 'US' ? 'us' : 'metric');
  return {
    locale: locale.languageTag,
    currency: locale.currencyCode,
    units: system === 'us' ? 'imperial' : 'metric',
    // expo-localization counts from Sunday as 1.
    firstWeekday: ((calendar.firstWeekday ?? 2) - 1 || 7) as Weekday,
    uses24Hours: calendar.uses24hourClock,
    marks: { decimal: locale.decimalSeparator ?? '.', group: locale.digitGroupingSeparator ?? ',' },
  };
}

/** Android can name its zone by the offset alone, which Hermes refuses. Without a name, Intl takes the phone's. */
function readZone(): string | undefined {
  const { timeZone } = getCalendars()[0];
  return timeZone === null || /^GMT[+-]/.test(timeZone) ? undefined : timeZone;
}

export const createSystemServices = (): Pick<
  Services,
  'clock' | 'newId' | 'lifecycle' | 'region' | 'openLink'
> => ({
  clock: createZonedClock(
    () => Date.now(),
    askedEachMinute(readZone, () => Date.now(), lifecycle),
  ),
  newId,
  lifecycle,
  region: readRegion(),
  openLink: (address) => Linking.openURL(address),
});
