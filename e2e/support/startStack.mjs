import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {build, preview} from 'vite';

const HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 120000;
const POLL_INTERVAL_MS = 200;

async function findFreePort() {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

async function waitUntilReady(serverProcess, apiUrl) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (serverProcess.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${apiUrl}/health/ready`).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The API at ${apiUrl} did not become ready; exitCode=${serverProcess.exitCode}`);
}

/**
 * Start the API and worker on a temporary database, and serve a build of the preview, each on a
 * free port. Return `{apiUrl, previewUrl, stop}`.
 */
export async function startStack() {
  // vite.config.mjs and the server both read API_PORT.
  process.env.API_PORT = String(await findFreePort());
  const apiUrl = `http://${HOST}:${process.env.API_PORT}`;
  const serverProcess = spawn('.venv/bin/python', ['-m', 'dev.main', '--temporary'], {
    cwd: 'server',
    env: {...process.env, RATE_LIMIT_MULTIPLIER: '1000'},
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const serverExit = once(serverProcess, 'exit');
  const outDir = await mkdtemp(path.join(tmpdir(), 'proofline-preview-'));
  let previewServer;

  const stop = async () => {
    serverProcess.kill('SIGTERM');
    await Promise.all([serverExit, previewServer?.close()]);
    await rm(outDir, {recursive: true});
  };

  try {
    const config = {logLevel: 'warn', build: {outDir}, preview: {port: await findFreePort()}};
    await build(config);
    previewServer = await preview(config);
    await waitUntilReady(serverProcess, apiUrl);
  } catch (error) {
    await stop();
    throw error;
  }
  return {apiUrl, previewUrl: previewServer.resolvedUrls.local[0], stop};
}
