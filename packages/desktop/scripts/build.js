// Builds a directory that runs without Node or npm: the shell, its packages, the web app and Node.
// Usage: node scripts/build.js [--start] [--web-directory DIRECTORY] [--output-directory DIRECTORY]
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

const DESKTOP_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const APP_DIRECTORY = path.join(DESKTOP_DIRECTORY, '../app');
const DEVELOPMENT_API_URL = 'http://127.0.0.1:8000';

const PLATFORM =
  process.platform === 'win32'
    ? {
        nodeName: 'node.exe',
        launcherName: 'Tickwell.cmd',
        launcherText: '@"%~dp0node.exe" "%~dp0src\\main.js" %*\r\n'
      }
    : {
        nodeName: 'node',
        launcherName: 'tickwell',
        launcherText:
          '#!/bin/sh\ndirectory=$(dirname "$(readlink -f "$0")")\n' +
          'exec "$directory/node" "$directory/src/main.js" "$@"\n'
      };

const exitWithError = message => {
  console.error(message);
  process.exit(1);
};

const exportWebApp = (webDirectory, apiUrl) => {
  if (!apiUrl)
    exitWithError(
      'Set API_URL to the address of the server that the app will use.'
    );
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(
    process.execPath,
    [expoCli, 'export', '--platform', 'web', '--output-dir', webDirectory],
    {
      cwd: APP_DIRECTORY,
      env: { ...process.env, API_URL: apiUrl },
      stdio: 'inherit'
    }
  );
};

const assembleDirectory = (outputDirectory, webDirectory) => {
  const sourcesByName = {
    'package.json': path.join(DESKTOP_DIRECTORY, 'package.json'),
    src: path.join(DESKTOP_DIRECTORY, 'src'),
    node_modules: path.join(DESKTOP_DIRECTORY, 'node_modules'),
    web: webDirectory,
    'icon.png': path.join(APP_DIRECTORY, 'assets/favicon.png'),
    [PLATFORM.nodeName]: process.execPath
  };
  for (const [name, source] of Object.entries(sourcesByName)) {
    const destination = path.join(outputDirectory, name);
    rmSync(destination, { recursive: true, force: true });
    cpSync(source, destination, { recursive: true, dereference: true });
  }
  writeFileSync(
    path.join(outputDirectory, PLATFORM.launcherName),
    PLATFORM.launcherText,
    {
      mode: 0o755
    }
  );
};

const { values: options } = parseArgs({
  options: {
    start: { type: 'boolean' },
    'web-directory': { type: 'string' },
    'output-directory': {
      type: 'string',
      default: path.join(DESKTOP_DIRECTORY, 'dist/Tickwell')
    }
  }
});
const outputDirectory = options['output-directory'];

if (!existsSync(path.join(DESKTOP_DIRECTORY, 'node_modules'))) {
  exitWithError(
    'The desktop app has its own packages. Run: npm install --prefix packages/desktop'
  );
}

const webDirectory =
  options['web-directory'] ?? path.join(APP_DIRECTORY, 'dist/desktop');
if (!options['web-directory']) {
  exportWebApp(
    webDirectory,
    process.env.API_URL ?? (options.start && DEVELOPMENT_API_URL)
  );
}
assembleDirectory(outputDirectory, webDirectory);
console.log(`Built ${path.join(outputDirectory, PLATFORM.launcherName)}`);

if (options.start) {
  execFileSync(process.execPath, [path.join(outputDirectory, 'src/main.js')], {
    stdio: 'inherit'
  });
}
