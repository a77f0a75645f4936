import getPlatformPaths from 'env-paths';
import { fileURLToPath } from 'node:url';

export const DATA_DIRECTORY = getPlatformPaths('Tickwell', { suffix: '' }).data;

// scripts/build.js puts both beside src/.
export const WEB_DIRECTORY = fileURLToPath(new URL('../web', import.meta.url));
export const ICON_PATH = fileURLToPath(new URL('../icon.png', import.meta.url));
