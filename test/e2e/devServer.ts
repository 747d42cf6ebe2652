import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

const START_TIMEOUT_MS = 120_000;

const OFFLINE_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export interface DevServer {
  url: string;
  stop: () => Promise<void>;
}

/** Starts Metro for the development entry, offline, on a free localhost port. */
export async function startDevServer(): Promise<DevServer> {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--go', '--localhost', '--port', `${port}`],
    { env: { ...process.env, ...OFFLINE_ENVIRONMENT }, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const exitPromise = once(child, 'exit');
  process.once('exit', () => child.kill());

  const timer = setTimeout(() => child.kill(), START_TIMEOUT_MS);
  await new Promise<void>((resolve, reject) => {
    let output = '';
    child.stdout.on('data', (chunk) => {
      output += chunk;
      if (output.includes(url)) resolve();
    });
    child.once('exit', () => reject(new Error(`Metro exited before serving ${url}:\n${output}`)));
  }).finally(() => clearTimeout(timer));

  return {
    url,
    async stop() {
      child.kill();
      await exitPromise;
    },
  };
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
