export interface Sharing {
  /** Opens the system share sheet for the local file at `uri`. */
  shareFile(uri: string, contentType: 'image/png' | 'image/jpeg' | 'application/zip'): Promise<void>;
}
