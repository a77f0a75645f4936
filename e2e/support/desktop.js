// Runs the built desktop app on a private X display and session bus, and uses it as a person would.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const PACKAGES_DIRECTORY = fileURLToPath(
  new URL('../../packages', import.meta.url)
);
const WEB_DIRECTORY =
  process.env.E2E_WEB_DIRECTORY ?? `${PACKAGES_DIRECTORY}/app/dist/web`;
const TRAY_MENU_PATH =
  '/org/ayatana/NotificationItem/tray_icon_tray_app_tickwell/Menu';

// The window library needs glibc 2.39. On an older system, this directory holds a newer one.
const { DESKTOP_GLIBC_DIRECTORY } = process.env;
const LOADER_COMMAND = DESKTOP_GLIBC_DIRECTORY
  ? [
      `${DESKTOP_GLIBC_DIRECTORY}/ld-linux-x86-64.so.2`,
      '--library-path',
      `${DESKTOP_GLIBC_DIRECTORY}:/usr/lib/x86_64-linux-gnu`
    ]
  : [];

export const canRunDesktop =
  process.platform === 'linux' &&
  existsSync(`${PACKAGES_DIRECTORY}/desktop/node_modules`);

export class Desktop {
  #directory;
  #environment;
  #processes = [];
  #appProcess;

  async start() {
    this.#directory = await mkdtemp(path.join(tmpdir(), 'tickwell-'));
    this.#environment = {
      PATH: process.env.PATH,
      HOME: this.#directory,
      LANG: 'C.UTF-8',
      NO_AT_BRIDGE: '1',
      // Xvfb has no GPU.
      WEBKIT_DISABLE_COMPOSITING_MODE: '1'
    };
    await this.#runCommand(
      process.execPath,
      `${PACKAGES_DIRECTORY}/desktop/scripts/build.js`,
      `--web-directory=${WEB_DIRECTORY}`,
      `--output-directory=${this.#directory}/build`
    );
    const displayNumber = await this.#startServer(
      'Xvfb',
      '-displayfd',
      '1',
      '-screen',
      '0',
      '1440x960x24'
    );
    this.#environment.DISPLAY = `:${displayNumber}`;
    this.#environment.DBUS_SESSION_BUS_ADDRESS = await this.#startServer(
      'dbus-daemon',
      '--session',
      '--print-address',
      '--syslog-only'
    );
    await this.#startServer('openbox', '--startup', 'echo ready');
    const dunstConfigPath = path.join(this.#directory, 'dunstrc');
    await writeFile(dunstConfigPath, '[urgency_normal]\ntimeout = 0\n');
    this.#spawnProcess(
      'dunst',
      '-config',
      dunstConfigPath,
      '-verbosity',
      'crit'
    );
  }

  async stop() {
    for (const child of this.#processes.reverse()) {
      if (child.kill()) await once(child, 'exit');
    }
    await rm(this.#directory, { recursive: true, force: true, maxRetries: 5 });
  }

  /** Starts the app and returns its process. */
  launchApp(...args) {
    const build = `${this.#directory}/build`;
    const child = this.#spawnProcess(
      ...LOADER_COMMAND,
      `${build}/node`,
      `${build}/src/main.js`,
      ...args
    );
    this.#appProcess ??= child;
    return child;
  }

  async listWindowTitles() {
    const lines = (await this.#runCommand('wmctrl', '-l'))
      .split('\n')
      .filter(Boolean);
    return lines.map(line => line.split(/\s+/).slice(3).join(' '));
  }

  closeWindow() {
    return this.#runCommand('wmctrl', '-c', 'Tickwell');
  }

  pressKeys(...keys) {
    return this.#runCommand('xdotool', 'key', ...keys);
  }

  /** Copies the whole page and returns the clipboard's text. */
  async readPageText() {
    await this.pressKeys('ctrl+a', 'ctrl+c');
    // xclip fails while the clipboard is empty.
    return this.#runCommand('xclip', '-out', '-selection', 'clipboard').catch(
      () => ''
    );
  }

  /** Returns the tray menu in the form in which a panel reads it. */
  async readTrayMenu() {
    const busName = await this.#findAppBusName();
    return this.#callBus(
      busName,
      TRAY_MENU_PATH,
      'com.canonical.dbusmenu.GetLayout',
      'int32:0',
      'int32:-1',
      'array:string:label'
    );
  }

  /** Returns the number of notifications on the screen. */
  async countNotifications() {
    return Number(await this.#runCommand('dunstctl', 'count', 'displayed'));
  }

  clickNotification() {
    return this.#runCommand('dunstctl', 'action');
  }

  async #findAppBusName() {
    const callDaemon = (method, ...args) =>
      this.#callBus(
        'org.freedesktop.DBus',
        '/',
        `org.freedesktop.DBus.${method}`,
        ...args
      );
    for (const busName of (await callDaemon('ListNames')).match(/:\d+\.\d+/g)) {
      // The list includes connections that have closed since, such as that of dbus-send itself.
      const reply = await callDaemon(
        'GetConnectionUnixProcessID',
        `string:${busName}`
      ).catch(() => '');
      if (reply.endsWith(` ${this.#appProcess.pid}`)) return busName;
    }
    throw new Error(`No bus connection has pid=${this.#appProcess.pid}`);
  }

  #callBus(busName, ...args) {
    return this.#runCommand(
      'dbus-send',
      '--print-reply',
      `--dest=${busName}`,
      ...args
    );
  }

  async #runCommand(command, ...args) {
    const { stdout } = await promisify(execFile)(command, args, {
      env: this.#environment
    });
    return stdout.trim();
  }

  #spawnProcess(command, ...args) {
    const child = spawn(command, args, {
      env: this.#environment,
      stdio: ['ignore', 'pipe', 'inherit']
    });
    this.#processes.push(child);
    return child;
  }

  /** Resolves to the first output, which each of these servers prints once it is ready. */
  async #startServer(...command) {
    const [output] = await once(this.#spawnProcess(...command).stdout, 'data');
    return String(output).trim();
  }
}
