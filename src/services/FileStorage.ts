export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export interface DownloadOptions extends TransferOptions {
  /** Keeps the bytes of an interrupted download beside `path`, and continues from them. */
  isResumable?: boolean;
}

export interface UploadOptions extends TransferOptions {
  headers: Record<string, string>;
}

/**
 * Files in document storage, addressed by relative path. Store paths, not URIs: the absolute
 * location changes when iOS updates the app.
 */
export interface FileStorage {
  readText(path: string): Promise<string | null>;
  /** Replaces the file; after an interrupted write, `readText` returns the whole old or new text. */
  writeText(path: string, text: string): Promise<void>;
  /** Copies a temporary file, such as a camera capture, to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Creates `path` only when the download is complete. */
  download(url: string, path: string, options?: DownloadOptions): Promise<{ sizeBytes: number }>;
  /** Streams the file at `uri` as the body of a PUT, and resolves with any HTTP status. */
  upload(uri: string, url: string, options: UploadOptions): Promise<{ status: number }>;
  /** Returns a URI for an image, a video or a share sheet, or null when the file is missing. */
  getUri(path: string): Promise<string | null>;
  /** Removes a file or a directory. A missing `path` is not an error. */
  remove(path: string): Promise<void>;
  /** Removes the temporary copies of photos that were taken, picked or shown, for every member. */
  clearImageCaches(): Promise<void>;
  /** Returns the value that `FormData.append` needs to upload the file at `uri`. */
  createFormPart(uri: string, fileName: string, contentType: string): Promise<Blob>;
}
