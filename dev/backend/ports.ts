import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { SetupError } from './SetupError';

export const LOOPBACK_HOST = '127.0.0.1';

/** Resolves `port`, or any free port when it is 0. Rejects when it is not available. */
export async function findFreePort(host: string, port = 0): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the process that listens on it.`
        : `Cannot listen on ${host}:${port} (${error.code}).`,
    );
  });
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
