/** `npm run dev`: prepares the database and the starter catalog, then runs Flask and Expo. */
import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { REPOSITORY_DIRECTORY, spawnFlask, waitForExit } from './flask';

const API_PORT = 8000;
const HEALTH_POLL_INTERVAL_MS = 250;
const DEV_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev');
const SETUP_COMMANDS = [
  ['database', 'upgrade', '--create'],
  ['catalog', 'import-manifest', path.join(DEV_DIRECTORY, 'starter-catalog.csv')],
  ['catalog', 'rebuild-index'],
];

const exitCodesByChild = new Map<ChildProcess, Promise<number>>();

function superviseChild(child: ChildProcess): Promise<number> {
  const exitCode = waitForExit(child);
  exitCodesByChild.set(child, exitCode);
  return exitCode;
}

async function stopAndExit(exitCode: number): Promise<never> {
  for (const child of exitCodesByChild.keys()) child.kill();
  await Promise.all(exitCodesByChild.values());
  process.exit(exitCode);
}

function startServer(): ChildProcess {
  // Phones reach the server over the LAN, so Werkzeug's interactive debugger must stay off.
  const runOptions = ['--host=0.0.0.0', `--port=${API_PORT}`, '--reload', '--no-debugger'];
  return spawnFlask(['--app=typeloupe.wsgi', 'run', ...runOptions], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

async function waitForServer(): Promise<void> {
  const fetchHealth = () => fetch(`http://127.0.0.1:${API_PORT}/health`).catch(() => null);
  while (!(await fetchHealth())) await sleep(HEALTH_POLL_INTERVAL_MS);
}

function startExpo(): ChildProcess {
  const expoArguments = ['start', DEV_DIRECTORY, ...process.argv.slice(2)];
  // Expo shows its QR code and takes keys only when it has the terminal itself.
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
  });
}

async function main(): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stopAndExit(0));
  }
  for (const flaskArguments of SETUP_COMMANDS) {
    const exitCode = await superviseChild(spawnFlask(flaskArguments));
    if (exitCode !== 0) await stopAndExit(exitCode);
  }
  console.log('To add all Google Fonts, run: npm run catalog -- import-google\n');

  void superviseChild(startServer()).then(stopAndExit);
  await waitForServer();
  console.log(`The API listens on http://localhost:${API_PORT} and on the local network.\n`);
  // In raw mode Expo reads Ctrl-C as a key and exits, and no signal reaches the other processes.
  await superviseChild(startExpo()).then(stopAndExit);
}

void main();
