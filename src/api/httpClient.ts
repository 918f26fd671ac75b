import axios, { type Method } from 'axios';
import * as z from 'zod';
import type { UploadRequest, UploadService } from '../services/UploadService';
import { ApiError, UnreachableError } from './errors';
import { zAccessRefusal, zErrorBody, zTaskConflict } from './generated/zod.gen';
import { createRequestResender } from './requestResender';
import { uploadWithStallTimeout } from './upload';

const REQUEST_TIMEOUT_MS = 15_000;

const zRefusal = z.union([zTaskConflict, zAccessRefusal, zErrorBody]);

/** Matches only a 204 response, which a captive portal's page is not. */
export const zNoContent = z.undefined();

export interface ClockSample {
  /** The response's Date header. */
  serverTime: number;
  sentAt: number;
  receivedAt: number;
}

export interface HttpClientOptions {
  apiUrl: string;
  uploads: UploadService;
  getToken?: () => Promise<string>;
  onClockSample?: (sample: ClockSample) => void;
  onReachability?: (isReachable: boolean) => void;
  onUnauthorized?: () => void;
}

interface RequestOptions {
  params?: Record<string, string | null>;
  data?: object;
}

export type FileUpload = Pick<
  UploadRequest,
  'fields' | 'fileName' | 'onProgress'
>;

/** Each request resolves a schema-valid body, or rejects with ApiError or UnreachableError. */
export interface HttpClient {
  sendRequest<Body>(
    method: Method,
    path: string,
    schema: z.ZodType<Body>,
    options?: RequestOptions,
  ): Promise<Body>;
  uploadFile<Body>(
    path: string,
    schema: z.ZodType<Body>,
    upload: FileUpload,
  ): Promise<Body>;
  getHeaders(): Promise<Record<string, string>>;
  /** Aborts the running requests and sends them again. Call it when the network changes. */
  resendRequests: () => void;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const client = axios.create({
    baseURL: options.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
  const resender = createRequestResender();

  async function getHeaders(): Promise<Record<string, string>> {
    return options.getToken
      ? { Authorization: `Bearer ${await options.getToken()}` }
      : {};
  }

  // The cause is left out: an axios error holds the token and the response body.
  function throwUnreachable(message: string): never {
    options.onReachability?.(false);
    throw new UnreachableError(message);
  }

  function parseResponse<Body>(
    path: string,
    status: number,
    body: unknown,
    schema: z.ZodType<Body>,
  ): Body {
    if (status >= 200 && status < 300) {
      const success = schema.safeParse(status === 204 ? undefined : body);
      if (success.success) {
        options.onReachability?.(true);
        return success.data;
      }
    } else {
      const refusal = zRefusal.safeParse(body);
      if (refusal.success) {
        options.onReachability?.(refusal.data.code !== 'database_unavailable');
        if (refusal.data.code === 'unauthorized') {
          options.onUnauthorized?.();
        }
        throw new ApiError(status, refusal.data);
      }
    }
    return throwUnreachable(
      `response for path=${path} with status=${status} does not match the API schema`,
    );
  }

  return {
    getHeaders,
    resendRequests: resender.resendRequests,

    async sendRequest(method, path, schema, { params, data } = {}) {
      const headers = await getHeaders();
      const sentAt = Date.now();
      const response = await resender
        .runRequest(signal =>
          client.request<unknown>({
            method,
            url: path,
            params,
            data,
            headers,
            signal,
          }),
        )
        .catch(() => throwUnreachable(`no response for path=${path}`));
      const receivedAt = Date.now();
      const body = parseResponse(path, response.status, response.data, schema);
      const serverTime = Date.parse(String(response.headers.date));
      if (!Number.isNaN(serverTime)) {
        options.onClockSample?.({ serverTime, sentAt, receivedAt });
      }
      return body;
    },

    async uploadFile(path, schema, upload) {
      const request = {
        ...upload,
        url: options.apiUrl + path,
        headers: await getHeaders(),
      };
      const response = await resender
        .runRequest(signal =>
          uploadWithStallTimeout(options.uploads, { ...request, signal }),
        )
        .catch(() =>
          throwUnreachable(`no response for the upload to path=${path}`),
        );
      return parseResponse(
        path,
        response.status,
        parseJson(response.body),
        schema,
      );
    },
  };
}
