// With E2E_APP_URL set, the specs use an app and a stack that already run; by default those of
// `npm run dev`. Otherwise Playwright starts its own on the ports below.
const { env } = process;

export const usesRunningApp = Boolean(env.E2E_APP_URL);

export const addresses = usesRunningApp
  ? {
      app: env.E2E_APP_URL,
      api: env.E2E_API_URL ?? 'http://127.0.0.1:8000',
      standins: env.E2E_STANDINS_URL ?? 'http://127.0.0.1:8100',
      processControl: env.E2E_CONTROL_URL ?? 'http://127.0.0.1:8200'
    }
  : {
      app: 'http://localhost:18081',
      api: 'http://127.0.0.1:18000',
      standins: 'http://127.0.0.1:18100',
      processControl: 'http://127.0.0.1:18200'
    };
