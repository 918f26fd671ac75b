export const PHOTO_LONG_EDGE_PX = 2048;
export const PHOTO_JPEG_QUALITY_PERCENT = 80;

export type ImportFailure = 'storage_full' | 'unreadable_image';

export type ImportResult =
  | { status: 'imported'; width: number; height: number }
  | { status: ImportFailure };

/**
 * The app's photo directory. Files are addressed by name, because the
 * directory's path changes when iOS updates the app.
 */
export interface PhotoFileService {
  /**
   * Stores `sourceUri` as an upright, resized JPEG without metadata, and
   * deletes the temporary source. Never rejects.
   */
  importPhoto(sourceUri: string, fileName: string): Promise<ImportResult>;
  /**
   * Stores the body of a GET request. Rejects, and leaves no file, unless the
   * response is a complete image/jpeg with status 200.
   */
  downloadFile(
    url: string,
    headers: Record<string, string>,
    fileName: string,
  ): Promise<void>;
  /** Resolves a URI for `<Image>`, or null when the file does not exist. */
  findFileUri(fileName: string): Promise<string | null>;
  listFileNames(): Promise<string[]>;
  /** Resolves also when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}
