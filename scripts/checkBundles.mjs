// Exports the production entry for iOS and Android, and fails if a bundle contains a dev file.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { EXPO_ENVIRONMENT } from './support/expoEnvironment.mjs';

const PLATFORMS = ['ios', 'android'];
const DEV_SOURCE_PATTERN = /^\/?(dev|test|e2e|server)\//;

// The Hermes compiler has no build for Linux on Arm.
const bytecodeArguments =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

function exportBundles(exportArguments) {
  execFileSync('npx', ['expo', 'export', ...exportArguments], {
    env: { EXPO_PUBLIC_API_URL: 'https://api.tercet.example', ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

// Unlike the minified export that the flows use, this bundle must also resolve the phone's services.
exportBundles(['--dev', '--platform', 'web', '--output-dir', resolve('dist/web'), 'dev']);

exportBundles([
  '--source-maps',
  ...bytecodeArguments,
  ...PLATFORMS.flatMap((name) => ['--platform', name]),
]);

for (const platform of PLATFORMS) {
  const bundleDirectory = join('dist/_expo/static/js', platform);
  const sourceMapPath = join(
    bundleDirectory,
    readdirSync(bundleDirectory).find((name) => name.endsWith('.map')),
  );
  const sources = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources.map((source) =>
    source.replace(process.cwd(), ''),
  );
  if (!sources.includes('/src/App.js'))
    throw new Error(`${sourceMapPath} does not list /src/App.js`);

  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);

  const sizeMb = statSync(sourceMapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB, ${sources.length} modules, none from dev/`);
}
