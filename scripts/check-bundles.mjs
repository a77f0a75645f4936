// Fails when an `expo export --source-maps` directory holds a module that is not for production.
// Usage: node scripts/check-bundles.mjs DIRECTORY...
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_COMPONENT = /packages\/app\/App\.jsx$/;
const DEVELOPMENT_MODULE =
  /packages\/app\/(dev|stories)\/|packages\/.*\.test\.jsx?$/;

const listSourceMaps = directory =>
  readdirSync(directory, { recursive: true })
    .filter(name => name.endsWith('.map'))
    .map(name => path.join(directory, name));

const readModulePaths = sourceMapPath =>
  JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources.filter(
    source => !source.includes('node_modules/')
  );

const checkDirectory = directory => {
  const modulePaths = listSourceMaps(directory).flatMap(readModulePaths);
  // Without this check, missing source maps or another path format would pass.
  if (!modulePaths.some(modulePath => ROOT_COMPONENT.test(modulePath))) {
    throw new Error(`No source map in ${directory} matches ${ROOT_COMPONENT}`);
  }
  const violations = modulePaths.filter(modulePath =>
    DEVELOPMENT_MODULE.test(modulePath)
  );
  if (violations.length > 0) {
    throw new Error(
      `${directory} holds development modules: ${violations.join(', ')}`
    );
  }
  console.log(`${directory}: ${modulePaths.length} modules, none from dev/`);
};

process.argv.slice(2).forEach(checkDirectory);
