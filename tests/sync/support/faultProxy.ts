import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

const RESPONSE_DELAY_MS = 50;

export type Fault =
  | 'drop_request'
  | 'drop_response'
  /** The server commits, and the phone gets no response until releaseResponses. */
  | 'hold_response'
  /** Later responses overtake this one. */
  | 'delay_response'
  | 'captive_portal'
  | 'bad_gateway';

/** `request` is a method and a path, such as "POST /auth/code". */
export type FaultSelector = (request: string) => Fault | null;

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;

/** The network between one phone and the server. */
export async function startFaultProxy(serverUrl: string) {
  let selectFault: FaultSelector = () => null;
  let launchIndex = 0;
  const heldResponses: (() => void)[] = [];
  const servedRequests: string[] = [];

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
    const [upstreamResponse] = await once(upstream.end(body), 'response');
    const upstreamBody = await buffer(upstreamResponse);
    servedRequests.push(name);
    if (fault === 'drop_response') {
      return response.destroy();
    }
    if (fault === 'delay_response') {
      await setTimeout(RESPONSE_DELAY_MS);
    }
    const sendResponse = () =>
      response
        .writeHead(upstreamResponse.statusCode, upstreamResponse.headers)
        .end(upstreamBody);
    if (fault === 'hold_response') {
      heldResponses.push(sendResponse);
    } else {
      sendResponse();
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
    /** The requests that the server answered, whether or not the phone got the response. */
    servedRequests,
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

    hasHeldResponse: () => heldResponses.length > 0,

    releaseResponses() {
      heldResponses.splice(0).forEach(sendResponse => sendResponse());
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
