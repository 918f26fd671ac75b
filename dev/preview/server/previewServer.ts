import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import type { Backend } from '../../backend/backend';
import { LOOPBACK_HOST } from '../../backend/ports';
import { API_PREFIX, BACK_OFFICE_PATH, DISCONNECT_PATH } from '../protocol';
import { handleBackOfficeRequest } from './backOfficeApi';
import { createGateway } from './gateway';
import { createViteConfig } from './viteConfig';

export interface Preview {
  url: string;
  stop(): Promise<void>;
}

function isApiRequest(request: IncomingMessage): boolean {
  return request.url!.startsWith(`${API_PREFIX}/`);
}

function createBackendPlugin(backend: Backend): Plugin {
  const gateway = createGateway(backend.apiUrl);

  function addRoutes(server: ViteDevServer | PreviewServer): void {
    server.middlewares.use((request, response, next) => {
      if (isApiRequest(request)) {
        gateway.forwardRequest(request, response);
      } else if (request.url === DISCONNECT_PATH) {
        gateway.disconnectDevice(request);
        response.writeHead(204).end();
      } else if (request.url === BACK_OFFICE_PATH) {
        void handleBackOfficeRequest(backend, request, response);
      } else {
        next();
      }
    });
    server.httpServer!.on(
      'upgrade',
      (request: IncomingMessage, socket: Duplex, head: Buffer) => {
        if (isApiRequest(request)) {
          gateway.forwardUpgrade(request, socket, head);
        }
      },
    );
  }

  return {
    name: 'nitida-backend',
    configureServer: addRoutes,
    configurePreviewServer: addRoutes,
  };
}

function describeServer(server: ViteDevServer | PreviewServer): Preview {
  return { url: server.resolvedUrls!.local[0]!, stop: () => server.close() };
}

/** Serves the preview from source, with hot reloading. */
export async function startPreview(
  backend: Backend,
  port: number,
): Promise<Preview> {
  const { createServer, mergeConfig } = await import('vite');
  const server = await createServer(
    mergeConfig(await createViteConfig(), {
      plugins: [createBackendPlugin(backend)],
      server: { host: LOOPBACK_HOST, port, strictPort: true },
    }),
  );
  return describeServer(await server.listen());
}

export async function buildPreview(outputDirectory: string): Promise<void> {
  const { build, mergeConfig } = await import('vite');
  await build(
    mergeConfig(await createViteConfig(), {
      // React's development build reports misuse, which fails the test.
      define: { 'process.env.NODE_ENV': '"development"' },
      build: { outDir: outputDirectory, emptyOutDir: false },
    }),
  );
}

/** Serves the output of `buildPreview` on a free port. */
export async function startBuiltPreview(
  backend: Backend,
  buildDirectory: string,
): Promise<Preview> {
  const { preview, mergeConfig } = await import('vite');
  return describeServer(
    await preview(
      mergeConfig(await createViteConfig(), {
        plugins: [createBackendPlugin(backend)],
        build: { outDir: buildDirectory },
        preview: { host: LOOPBACK_HOST, port: 0 },
      }),
    ),
  );
}
