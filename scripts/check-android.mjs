// Checks the Android project as far as possible without Android's SDK.
// Usage: node scripts/check-android.mjs [EXPORT_DIRECTORY], the output of `npm run export:native`.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  copyFileSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/app');
const PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_SPECIAL_USE',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'WAKE_LOCK'
];

const runTool = (name, args, cwd) =>
  execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin', name), args, {
    cwd,
    encoding: 'utf8'
  });

// Prebuild rewrites package.json, so it runs in a temporary project with the same configuration.
const generateManifest = () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'tickwell-prebuild-'));
  const configPath = path.join(APP_DIRECTORY, 'app.config.js');
  try {
    copyFileSync(
      path.join(APP_DIRECTORY, 'package.json'),
      path.join(directory, 'package.json')
    );
    symlinkSync(
      path.join(ROOT_DIRECTORY, 'node_modules'),
      path.join(directory, 'node_modules')
    );
    writeFileSync(
      path.join(directory, 'app.config.js'),
      `module.exports = require(${JSON.stringify(configPath)});`
    );
    runTool(
      'expo',
      ['prebuild', '--platform', 'android', '--no-install'],
      directory
    );
    return readFileSync(
      path.join(directory, 'android/app/src/main/AndroidManifest.xml'),
      'utf8'
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
};

const checkManifest = () => {
  const manifest = generateManifest();
  const expectedTexts = [
    'android:scheme="tickwell"',
    ...PERMISSIONS.map(name => `"android.permission.${name}"`)
  ];
  for (const text of expectedTexts)
    assert.ok(manifest.includes(text), `The manifest lacks ${text}`);
  console.log('The manifest has the scheme and the permissions');
};

const checkAutolinking = () => {
  const modules = runTool(
    'expo-modules-autolinking',
    ['resolve', '--platform', 'android', '--json'],
    APP_DIRECTORY
  );
  assert.ok(
    modules.includes('expo.modules.botrunner.BotRunnerModule'),
    'Autolinking does not list BotRunnerModule'
  );
  console.log('Autolinking lists BotRunnerModule');
};

const checkBundle = exportDirectory => {
  const directory = path.join(exportDirectory, '_expo/static/js/android');
  const hasTask = readdirSync(directory)
    .filter(name => !name.endsWith('.map'))
    .some(name =>
      readFileSync(path.join(directory, name)).includes('BotRunnerTick')
    );
  assert.ok(hasTask, `No bundle in ${directory} contains BotRunnerTick`);
  console.log('The bundle contains the headless task');
};

checkManifest();
checkAutolinking();
if (process.argv[2]) checkBundle(process.argv[2]);
