/** Exports both phone bundles and generates both native projects, without compiling native code. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'artifacts/release';
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 7_000_000;

function runExpo(...commandArguments: string[]): void {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' };
  execFileSync('npx', ['expo', ...commandArguments], { env, stdio: ['ignore', 'ignore', 'inherit'] });
}

function checkBundle(platform: string): void {
  const metadata = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bundlePath = join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assert(sources.includes('/src/App.tsx'), `The ${platform} source map does not list /src/App.tsx`);
  const devSources = sources.filter((source) => /^\/(dev|e2e|test)\//.test(source));
  assert.deepEqual(devSources, [], `The ${platform} bundle contains development code`);
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode from ${sources.length} modules`);
  assert(
    size <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${size} bytes, over the limit of ${MAX_BUNDLE_BYTES}`,
  );
}

runExpo(
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
);
PLATFORMS.forEach(checkBundle);

const generatedDirectories = PLATFORMS.filter((platform) => !existsSync(platform));
runExpo('prebuild', '--no-install');
for (const directory of generatedDirectories) rmSync(directory, { recursive: true });
console.log('Both native projects were generated.');
