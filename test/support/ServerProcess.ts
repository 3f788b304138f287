import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../../scripts/paths';
import { waitForServer } from '../../scripts/waitForServer';

const START_TIMEOUT_MS = 180_000;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** The development server as a child process, which can be killed and started again on the same port. */
export class ServerProcess {
  readonly url: string;
  private child: ChildProcess;

  private constructor(
    private readonly port: number,
    private readonly settings: Record<string, string>,
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  static async start(settings: Record<string, string>): Promise<ServerProcess> {
    const server = new ServerProcess(await findFreePort(), settings);
    process.once('exit', () => server.child.kill('SIGKILL'));
    await server.launch();
    return server;
  }

  async launch(): Promise<void> {
    this.child = spawn(PYTHON_PATH, ['-m', 'dev'], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...this.settings, HOST: '127.0.0.1', PORT: String(this.port) },
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    createInterface(this.child.stderr).on('line', (line) => line.startsWith('INFO:') || console.error(line));
    await waitForServer(this.url, AbortSignal.timeout(START_TIMEOUT_MS));
  }

  async kill(): Promise<void> {
    this.child.kill('SIGKILL');
    await once(this.child, 'exit');
  }
}
