import { defineConfig } from '@playwright/test';

import { addresses, usesRunningApp } from './support/addresses.js';
import { launchOptions } from './support/chromium.js';

const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true
};
const WIDE = { viewport: { width: 1280, height: 800 } };

const getPort = url => new URL(url).port;

// The development entry reads its server's address from localStorage.
const developmentStorage = {
  cookies: [],
  origins: [
    {
      origin: addresses.app,
      localStorage: [{ name: 'tickwell.devApiUrl', value: addresses.api }]
    }
  ]
};

const webApp = {
  name: 'Web app',
  command: [
    'npx expo export --platform web --source-maps --output-dir dist/web',
    // The production web server, so that a content security policy violation fails its test.
    'cd ../../server',
    `exec .venv/bin/gunicorn --bind 127.0.0.1:${getPort(addresses.app)} --log-level warning 'tickwell.web:create_web_app("../packages/app/dist/web")'`
  ].join(' && '),
  cwd: '../packages/app',
  env: { API_URL: addresses.api, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  url: addresses.app,
  timeout: 600_000
};

const serverStack = {
  name: 'Server',
  command: [
    'exec .venv/bin/python -m dev',
    '--database tickwell_e2e --fresh --private-redis --no-seed',
    `--api-port ${getPort(addresses.api)}`,
    `--standins-port ${getPort(addresses.standins)}`,
    `--control-port ${getPort(addresses.processControl)}`,
    `--web-port ${getPort(addresses.app)}`
  ].join(' '),
  cwd: '../server',
  env: { EXCHANGE_WEIGHT_LIMIT: '1000000' },
  // The control port opens last.
  port: Number(getPort(addresses.processControl)),
  timeout: 180_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 }
};

export default defineConfig({
  testDir: 'specs',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: addresses.app,
    actionTimeout: 20_000,
    storageState: usesRunningApp ? developmentStorage : undefined,
    launchOptions,
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure'
  },
  // A test's tag selects its project: none for a phone, @wide for a desktop window, and
  // @exclusive for a test that changes shared state (prices, faults, processes) and runs alone.
  projects: [
    { name: 'phone', grepInvert: /@wide|@exclusive/, use: PHONE },
    { name: 'wide', grep: /@wide/, grepInvert: /@exclusive/, use: WIDE },
    {
      name: 'exclusive',
      grep: /@exclusive/,
      dependencies: ['phone', 'wide'],
      workers: 1,
      use: PHONE
    }
  ],
  webServer: usesRunningApp ? [] : [webApp, serverStack]
});
