import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');

/** Starts the server's `flask` command with the development configuration. */
export function spawnFlask(flaskArguments: string[], options: SpawnOptions = {}): ChildProcess {
  const child = spawn('uv', ['run', '--project', SERVER_DIRECTORY, 'flask', ...flaskArguments], {
    cwd: SERVER_DIRECTORY,
    env: { TYPELOUPE_ENV: 'development', ...process.env, FLASK_APP: 'typeloupe.app' },
    stdio: 'inherit',
    ...options,
  });
  child.on('error', (error) => {
    console.error(`Cannot run uv, which the README lists as a prerequisite: ${error.message}`);
    process.exit(1);
  });
  return child;
}

/** Resolves to the exit code of `child`, or to 1 if a signal ended it. */
export function waitForExit(child: ChildProcess): Promise<number> {
  return new Promise((resolve) => child.once('exit', (exitCode) => resolve(exitCode ?? 1)));
}
