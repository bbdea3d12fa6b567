import type { UploadMediaApiArg } from '@/api/generated';
import type { Member } from '@/session/Member';

const UPLOAD_TIMEOUT_MS = 60_000;

export interface MediaUpload {
  /** The media id. Uploading the same id again is harmless. */
  id: string;
  purpose: UploadMediaApiArg['body']['purpose'];
  /** The image's path in `member.files`. */
  path: string;
}

export async function uploadMedia(
  { files, http }: Member,
  { id, purpose, path }: MediaUpload,
): Promise<void> {
  const uri = await files.getUri(path);
  if (!uri) throw new Error(`The queued ${purpose} image is missing from document storage`);
  const form = new FormData();
  form.append('id', id);
  form.append('purpose', purpose);
  form.append('file', await files.createFormPart(uri, `${id}.jpg`, 'image/jpeg'));
  await http.post('/media', form, {
    timeout: UPLOAD_TIMEOUT_MS,
    headers: { 'Content-Type': 'multipart/form-data' },
  });
}
