import concurrently from 'concurrently';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { PYTHON_PATH, REPOSITORY_ROOT, SERVER_DIRECTORY } from './paths';
import { waitForServer } from './waitForServer';

const apiPort = process.env.PORT ?? '8000';
const metroPort = process.env.RCT_METRO_PORT ?? '8081';

function getNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

function printAddresses(): void {
  console.log(`
Web app:      http://localhost:${metroPort}/app/
API:          http://localhost:${apiPort}
Test logins:  dev/README.md
`);
}

/** Runs the server and Expo until either exits, and returns the exit code. */
async function runDevelopmentProcesses(): Promise<number> {
  const { result } = concurrently(
    [
      {
        command: '.venv/bin/python -m dev',
        cwd: SERVER_DIRECTORY,
        // A phone on the same network must reach both the server and the tracking links that it makes.
        env: {
          HOST: process.env.HOST ?? '0.0.0.0',
          PORT: apiPort,
          PUBLIC_URL: process.env.PUBLIC_URL ?? `http://${getNetworkAddress()}:${apiPort}`,
        },
      },
      {
        command: `expo start --dev-client --offline --port ${metroPort}`,
        // NativeWind compiles native styles only when the working directory is the project root.
        cwd: path.join(REPOSITORY_ROOT, 'dev'),
        env: { EXPO_PUBLIC_API_PORT: apiPort },
      },
    ],
    { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
  );

  const exitController = new AbortController();
  waitForServer(`http://127.0.0.1:${apiPort}`, exitController.signal).then(printAddresses, () => {
    // A process exited before the server was ready, and has printed the cause itself.
  });
  const exitCode = await result.then(
    () => 0,
    () => 1,
  );
  exitController.abort();
  return exitCode;
}

if (!existsSync(PYTHON_PATH)) {
  console.error(`${PYTHON_PATH} does not exist. Install the server's packages first: see README.md.`);
  process.exit(1);
}

runDevelopmentProcesses().then((exitCode) => process.exit(exitCode));
