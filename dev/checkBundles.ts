import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { faultsInBundle } from './bundleFaults';

for (const platform of ['ios', 'android']) {
  const folder = join('dist/_expo/static/js', platform);
  const bundles = readdirSync(folder).filter((name) => name.endsWith('.hbc'));
  const faults = bundles.flatMap((name) => {
    const { sources } = JSON.parse(readFileSync(join(folder, `${name}.map`), 'utf8')) as {
      sources: string[];
    };
    return faultsInBundle(readFileSync(join(folder, name)), sources);
  });
  if (bundles.length === 0) faults.push('no Hermes bundle was built');
  console.log(`${platform}: ${faults.join('; ') || 'no stand-in, sample data or test login'}`);
  if (faults.length > 0) process.exitCode = 1;
}
