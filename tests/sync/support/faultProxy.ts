import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export type Fault =
  | 'drop_request'
  | 'drop_response'
  /** The server commits, and the phone waits for an answer that never comes. */
  | 'hold_response'
  | 'captive_portal'
  | 'bad_gateway';

/** `request` is a method and a path, such as "POST /auth/code". */
export type FaultSelector = (request: string) => Fault | null;

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;

/** The network between one phone and the server. */
export async function startFaultProxy(serverUrl: string) {
  let selectFault: FaultSelector = () => null;
  let launchIndex = 0;
  const receivedRequests: string[] = [];
  const answeredRequests: string[] = [];

  async function forwardRequest(
    request: http.IncomingMessage,
    response: http.ServerResponse,
  ) {
    const [, launch, path] = /^\/(\d+)(.*)$/.exec(request.url!)!;
    const body = await buffer(request);
    if (Number(launch) !== launchIndex) {
      return response.destroy();
    }
    const name = `${request.method} ${path.split('?')[0]}`;
    receivedRequests.push(name);
    const fault = selectFault(name);
    if (fault === 'drop_request') {
      return response.destroy();
    }
    if (fault === 'captive_portal' || fault === 'bad_gateway') {
      response.writeHead(fault === 'captive_portal' ? 200 : 502, {
        'Content-Type': 'text/html',
        Date: 'Mon, 01 Jan 2001 00:00:00 GMT',
      });
      return response.end('<html><body>Sign in to this network</body></html>');
    }

    const { method, headers } = request;
    const upstream = http.request(serverUrl + path, {
      method,
      headers,
      agent: false,
    });
    const [answer] = await once(upstream.end(body), 'response');
    const answerBody = await buffer(answer);
    answeredRequests.push(name);
    if (fault === 'drop_response') {
      return response.destroy();
    }
    if (fault !== 'hold_response') {
      response.writeHead(answer.statusCode, answer.headers).end(answerBody);
    }
  }

  const forwards = new Set<Promise<unknown>>();
  const server = http.createServer((request, response) => {
    const forward = forwardRequest(request, response)
      .catch(() => response.destroy())
      .finally(() => forwards.delete(forward));
    forwards.add(forward);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    receivedRequests,
    /** The requests that the server answered, whether or not the phone got the answer. */
    answeredRequests,
    getApiUrl: () => `http://127.0.0.1:${port}/${launchIndex}`,

    setFaults(selector: FaultSelector) {
      selectFault = selector;
    },

    /** Applies `fault` to the next request that matches `pattern`. */
    failOnce(pattern: RegExp, fault: Fault) {
      selectFault = request => {
        if (!pattern.test(request)) {
          return null;
        }
        selectFault = () => null;
        return fault;
      };
    },

    /** Cuts off the current launch. Requests that already reached the server finish there. */
    async disconnectLaunch() {
      launchIndex += 1;
      server.closeAllConnections();
      await Promise.all(forwards);
    },

    async stop() {
      server.closeAllConnections();
      await new Promise(resolve => server.close(resolve));
    },
  };
}
