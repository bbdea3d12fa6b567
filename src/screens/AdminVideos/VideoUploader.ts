import { BehaviorSubject } from 'rxjs';

import { api } from '@/api/generated';
import type { Member } from '@/session/Member';
import { memoizeByMember } from '@/session/memoizeByMember';

const MAX_UPLOAD_BYTES = 2 * 1024 ** 3;
const ACCEPTED_STATUS = 202;
const TOO_LARGE_STATUS = 413;

export interface UploadRequest {
  /** A retry reuses the id, so a lost response cannot create a second video. */
  videoId: string;
  title: string;
  uri: string;
  sizeBytes: number | undefined;
}

export interface Upload extends UploadRequest {
  percent: number;
  error?: 'tooLarge' | 'refused' | 'connection';
}

/** Uploads one video at a time. The upload continues when the admin leaves the screen. */
export class VideoUploader {
  /** Null when nothing is being uploaded and no failure is showing. */
  readonly upload$ = new BehaviorSubject<Upload | null>(null);
  private controller = new AbortController();

  constructor(private readonly member: Member) {}

  async start({ videoId, title, uri, sizeBytes }: UploadRequest): Promise<void> {
    const request = { videoId, title, uri, sizeBytes };
    this.controller = new AbortController();
    const { signal } = this.controller;
    this.upload$.next({ ...request, percent: 0 });
    const error = await this.send(request, signal);
    if (signal.aborted) return;
    this.upload$.next(error ? { ...request, percent: 0, error } : null);
    if (!error) this.member.store.dispatch(api.util.invalidateTags(['videos']));
  }

  /** Stops a running upload, or dismisses a failed one. */
  cancel(): void {
    this.controller.abort();
    this.upload$.next(null);
  }

  private async send(
    { videoId, title, uri, sizeBytes = 0 }: UploadRequest,
    signal: AbortSignal,
  ): Promise<Upload['error']> {
    if (sizeBytes > MAX_UPLOAD_BYTES) return 'tooLarge';
    const { files, http, token } = this.member;
    const url = http.getUri({ url: `/admin/videos/${videoId}/file`, params: { title } });
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/octet-stream' };
    try {
      const { status } = await files.upload(uri, url, {
        headers,
        signal,
        onProgress: (fraction) => this.setPercent(Math.floor(fraction * 100)),
      });
      if (status === ACCEPTED_STATUS) return undefined;
      return status === TOO_LARGE_STATUS ? 'tooLarge' : 'refused';
    } catch {
      return 'connection';
    }
  }

  private setPercent(percent: number): void {
    const upload = this.upload$.value;
    if (upload && upload.percent !== percent) this.upload$.next({ ...upload, percent });
  }
}

export const getVideoUploader = memoizeByMember((member) => new VideoUploader(member));
