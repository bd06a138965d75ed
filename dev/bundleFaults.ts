import { SAMPLE_POSTS, TEST_LOGINS, TEST_PASSWORD } from './testLogins';

const TOOLING = /^\/?(dev|test|bench)\//;
const TELLTALES = [
  TEST_PASSWORD,
  ...TEST_LOGINS.map(({ email }) => email),
  ...SAMPLE_POSTS.map(({ text }) => text),
];

/** What a release bundle must not hold, given its bytes and the modules in its source map. */
export const faultsInBundle = (bundle: Buffer, sources: readonly string[]): string[] => [
  ...(sources.includes('/App.tsx') ? [] : ['its source map does not list the app']),
  ...sources.filter((source) => TOOLING.test(source)).map((source) => `it holds ${source}`),
  ...TELLTALES.filter((text) => bundle.includes(text) || bundle.includes(text, 0, 'utf16le')).map(
    (text) => `it holds "${text}"`,
  ),
];
