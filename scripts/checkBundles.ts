// Exports the production iOS and Android bundles, and fails if either has a module from dev/.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];

function readOutputJson(relativePath: string) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

/** Returns paths from the repository root, such as `/src/registerApp.tsx`. */
function listModulePaths(platform: string): string[] {
  const bundlePath = readOutputJson('metadata.json').fileMetadata[platform].bundle;
  return readOutputJson(`${bundlePath}.map`).sources;
}

// Hermes has no bytecode compiler for Linux on Arm.
const exportOptions = [
  '--no-bytecode',
  '--no-minify',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
];
const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync('expo', ['export', ...platformOptions, ...exportOptions], { stdio: 'inherit' });

for (const platform of PLATFORMS) {
  const modulePaths = listModulePaths(platform);
  if (!modulePaths.includes('/src/registerApp.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/registerApp.tsx.`);
  }
  const devModulePaths = modulePaths.filter((modulePath) => modulePath.startsWith('/dev/'));
  if (devModulePaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devModulePaths.join(', ')}.`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/`);
}
