import concurrently from 'concurrently';

// Lazy chunks outside dev/ are not served, so the dev server builds one bundle.
const app = {
  command: `expo start dev ${process.argv.slice(2).join(' ')}`,
  env: { EXPO_NO_METRO_LAZY: '1' },
};

concurrently([app], { raw: true }).result.catch(() => {
  process.exitCode = 1;
});
