export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  /** A file of PhotoFileService, sent as the part named "file". */
  fileName: string;
  /** Called whenever more bytes were sent, with a fraction from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface UploadService {
  /**
   * Sends a multipart POST. Resolves for every HTTP status, and rejects on a
   * network failure or when `signal` aborts. The caller owns the timeout.
   */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
}
