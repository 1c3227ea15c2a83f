import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const BINARY_PATH = 'build/dev-server';
const POLL_INTERVAL_MS = 100;

async function findFreePort() {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts the Go dev server on a temporary database, and returns `{ url, stopServer }`. */
export async function startDevServer() {
  execFileSync('go', ['-C', 'server', 'build', '-o', `../${BINARY_PATH}`, './dev']);
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const server = spawn(BINARY_PATH, ['-temporary-database'], {
    env: { ...process.env, PORT: String(port) },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let lastOutput = '';
  server.stderr.on('data', (chunk) => (lastOutput = chunk));

  while (!(await fetch(`${url}/healthz`).catch(() => null))?.ok) {
    if (server.exitCode !== null)
      throw new Error(`the dev server exited with code ${server.exitCode}: ${lastOutput}`);
    await sleep(POLL_INTERVAL_MS);
  }

  async function stopServer() {
    server.kill('SIGTERM');
    await once(server, 'exit');
  }
  return { url, stopServer };
}
