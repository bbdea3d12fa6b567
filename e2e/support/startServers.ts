import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import sirv from 'sirv';

const PREVIEW_DIRECTORY = resolve('artifacts/preview');
const SERVER_LOG_PATH = resolve('artifacts/e2e-server.log');
const POLL_INTERVAL_MS = 250;

/** Exports the dev entry in development mode, so that React's warnings reach the console. */
async function exportPreview(): Promise<void> {
  if (process.env.E2E_REUSE_PREVIEW) return;
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--dev', '--no-minify', '--output-dir', PREVIEW_DIRECTORY],
    {
      cwd: 'dev',
      // Without Metro, Expo's development client reloads the page whenever it loads a split bundle
      // after its Fast Refresh socket has failed.
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_BUNDLE_SPLITTING: '1' },
    },
  );
}

async function waitUntilReady(apiProcess: ChildProcess, apiUrl: string): Promise<void> {
  while (apiProcess.exitCode === null) {
    const response = await fetch(`${apiUrl}/ready`).catch(() => null);
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`The dev server exited with code ${apiProcess.exitCode}; see ${SERVER_LOG_PATH}`);
}

/** Starts the real server on a scratch database, and serves the preview. Returns the teardown. */
export default async function startServers(): Promise<() => Promise<void>> {
  const { default: getPort } = await import('get-port');
  const apiPort = await getPort();
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  mkdirSync('artifacts', { recursive: true });
  const logFile = openSync(SERVER_LOG_PATH, 'w');
  const apiProcess = spawn('poetry', ['run', 'python', '-m', 'dev', '--scratch', '--port', String(apiPort)], {
    cwd: 'server',
    stdio: ['ignore', logFile, logFile],
  });
  const apiExit = once(apiProcess, 'exit');
  const stopApi = async (): Promise<void> => {
    apiProcess.kill('SIGTERM');
    await apiExit;
  };

  try {
    await Promise.all([exportPreview(), waitUntilReady(apiProcess, apiUrl)]);
  } catch (error) {
    await stopApi();
    throw error;
  }
  const previewServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(previewServer, 'listening');
  process.env.E2E_API_URL = apiUrl;
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;

  return async () => {
    previewServer.close();
    await stopApi();
  };
}
