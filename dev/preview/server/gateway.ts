import {
  request as createRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { connect } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';
import type { NetworkMode } from '../../standIns/deviceState';
import { API_PREFIX, DEVICE_ID_COOKIE, NETWORK_COOKIE } from '../protocol';

const CAPTIVE_PORTAL_PAGE =
  '<!doctype html><title>Guest Wi-Fi</title><h1>Accept the terms to connect</h1>';

type Connection = ServerResponse | Duplex;

/**
 * The network between the simulated phones and the server. Each phone states
 * its mode in a cookie, so one phone's airplane mode leaves the others online.
 */
export interface Gateway {
  forwardRequest(request: IncomingMessage, response: ServerResponse): void;
  forwardUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void;
  /** Closes the open connections of the phone that sent `request`. */
  disconnectDevice(request: IncomingMessage): void;
}

function getCookie(request: IncomingMessage, name: string): string | null {
  const cookies = request.headers.cookie?.replaceAll('; ', '&');
  return new URLSearchParams(cookies).get(name);
}

function getNetworkMode(request: IncomingMessage): NetworkMode {
  return (getCookie(request, NETWORK_COOKIE) ?? 'online') as NetworkMode;
}

function getServerPath(request: IncomingMessage): string {
  return request.url!.slice(API_PREFIX.length);
}

export function createGateway(apiUrl: string): Gateway {
  const { hostname: host, port } = new URL(apiUrl);
  const deviceIds = new Map<Connection, string | null>();

  function trackConnection(
    request: IncomingMessage,
    connection: Connection,
  ): void {
    deviceIds.set(connection, getCookie(request, DEVICE_ID_COOKIE));
    connection.once('close', () => deviceIds.delete(connection));
  }

  return {
    forwardRequest(request, response) {
      const mode = getNetworkMode(request);
      if (mode === 'captive_portal') {
        response.writeHead(200, {
          'Content-Type': 'text/html',
          'Cache-Control': 'no-store',
        });
        response.end(CAPTIVE_PORTAL_PAGE);
        return;
      }
      if (mode !== 'online') {
        response.destroy();
        return;
      }
      trackConnection(request, response);
      const upstream = createRequest({
        host,
        port,
        path: getServerPath(request),
        method: request.method,
        headers: request.headers,
        // A pooled connection can be reused just as the server closes it.
        agent: false,
      });
      upstream.on('response', answer => {
        response.writeHead(answer.statusCode!, answer.headers);
        pipeline(answer, response, () => {});
      });
      upstream.on('error', () => response.destroy());
      response.on('close', () => upstream.destroy());
      request.pipe(upstream);
    },

    forwardUpgrade(request, socket, head) {
      if (getNetworkMode(request) !== 'online') {
        socket.destroy();
        return;
      }
      trackConnection(request, socket);
      const upstream = connect(Number(port), host);
      const headerLines = Object.entries(request.headers).map(
        ([name, value]) => `${name}: ${String(value)}\r\n`,
      );
      upstream.write(
        `GET ${getServerPath(request)} HTTP/1.1\r\n${headerLines.join('')}\r\n`,
      );
      upstream.write(head);
      socket.pipe(upstream).pipe(socket);
      socket.on('error', () => {}).on('close', () => upstream.destroy());
      upstream.on('error', () => socket.destroy());
    },

    disconnectDevice(request) {
      const deviceId = getCookie(request, DEVICE_ID_COOKIE);
      for (const [connection, ownerId] of deviceIds) {
        if (ownerId === deviceId) {
          connection.destroy();
        }
      }
    },
  };
}
