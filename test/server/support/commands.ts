import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

/** Runs an entry point in a process of its own, with no settings but those given. */
export function launch(script: string, env: Record<string, string>, ...args: string[]) {
  const child = spawn(process.execPath, ['--import', 'tsx', script, ...args], {
    env: { PATH: process.env.PATH, HOST: '127.0.0.1', PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await ended;
  });

  async function printed(pattern: RegExp): Promise<string[]> {
    const found = pattern.exec(output);
    if (found) return found;
    if (child.stdout.closed) throw new Error(`It ended without printing ${pattern}:\n${output}`);
    await Promise.race([once(child.stdout, 'data'), ended]);
    return printed(pattern);
  }

  function stop() {
    child.kill('SIGTERM');
    return ended;
  }
  return { printed, ended, stop };
}
