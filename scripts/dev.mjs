// `npm run dev`: starts the server stack, then Expo, and ends both when either ends.
// Arguments go to the server stack; see `npm run dev -- --help`.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const resolvePath = name =>
  fileURLToPath(new URL(`../${name}`, import.meta.url));

const SERVER_DIRECTORY = resolvePath('server');
const APP_DIRECTORY = resolvePath('packages/app');
const PYTHON = resolvePath('server/.venv/bin/python');
const EXPO = resolvePath('node_modules/.bin/expo');
const READY_FILE_DESCRIPTOR = 3;
// Offline, Expo needs no account. Headless, it shows no QR code and downloads no debugger.
const EXPO_DEFAULTS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1'
};

const requireFile = (path, message) => {
  if (!existsSync(path)) {
    console.error(message);
    process.exit(1);
  }
};

requireFile(PYTHON, 'server/.venv is missing. Run: poetry -C server install');
requireFile(EXPO, 'node_modules is missing. Run: npm ci');

const children = [];

const stopChildren = () => children.forEach(child => child.kill('SIGTERM'));

const startChild = (command, args, options) => {
  const child = spawn(command, args, options);
  children.push(child);
  child.once('exit', exitCode => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
  return child;
};

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, stopChildren);
}

const server = startChild(
  PYTHON,
  [
    ...['-m', 'dev', '--lan', `--ready-fd=${READY_FILE_DESCRIPTOR}`],
    ...process.argv.slice(2)
  ],
  { cwd: SERVER_DIRECTORY, stdio: ['ignore', 'inherit', 'inherit', 'pipe'] }
);

// Expo starts second, so that a start-up error of the server is the last line shown.
server.stdio[READY_FILE_DESCRIPTOR].once('data', () =>
  startChild(EXPO, ['start', 'dev'], {
    cwd: APP_DIRECTORY,
    env: { ...EXPO_DEFAULTS, ...process.env },
    stdio: 'inherit'
  })
);
