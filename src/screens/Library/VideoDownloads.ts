import { BehaviorSubject } from 'rxjs';

import type { VideoDetail, VideoSummary } from '@/api/generated';
import { fetchPlayableVideo } from '@/api/videos';
import type { Member } from '@/session/Member';
import { memoizeByMember } from '@/session/memoizeByMember';
import type { StoredValue } from '@/store/StoredValues';

export interface SavedVideo extends Pick<VideoSummary, 'id' | 'title' | 'level' | 'durationSec' | 'premium'> {
  /** Null until every file of the download is on disk. */
  sizeBytes: number | null;
}

export interface DownloadedVideo {
  uri: string;
  /** Its pictures are local files, and its `streamUrl` is null. */
  video: VideoDetail;
}

/** Newest first. An entry is written before its files, so that an interrupted download is never orphaned. */
export const savedVideos: StoredValue<SavedVideo[]> = { name: 'savedVideos', defaultValue: [] };

export function findCompleteDownload(entries: SavedVideo[], videoId: string): SavedVideo | undefined {
  return entries.find(({ id, sizeBytes }) => id === videoId && sizeBytes !== null);
}

const getDirectory = (videoId: string): string => `videos/${videoId}`;
const getVideoPath = (videoId: string): string => `${getDirectory(videoId)}/video.mp4`;
const getDetailPath = (videoId: string): string => `${getDirectory(videoId)}/detail.json`;
const getImagePath = (videoId: string, index: number): string => `${getDirectory(videoId)}/${index}.webp`;

export const getThumbnailPath = (videoId: string): string => getImagePath(videoId, 0);

/** Returns the distinct picture URLs of `video`, its thumbnail first. */
function listImageUrls({ thumbUrl, segments }: VideoDetail): string[] {
  return [...new Set([thumbUrl, ...segments.flatMap((segment) => segment.thumbUrl ?? [])])];
}

/** One member's offline videos. A download continues when she leaves the screen that started it. */
class VideoDownloads {
  /** The whole percentage of each running download, by video id. */
  readonly percents$ = new BehaviorSubject<Partial<Record<string, number>>>({});
  private readonly tasks = new Map<string, { controller: AbortController; settled: Promise<unknown> }>();

  constructor(private readonly member: Member) {}

  /** Resolves to whether this call saved the video, which is false after a cancellation. */
  async download({
    id,
    title,
    level,
    durationSec,
    premium,
  }: Omit<SavedVideo, 'sizeBytes'>): Promise<boolean> {
    if (this.tasks.has(id)) return false;
    const controller = new AbortController();
    this.setPercent(id, 0);
    const entry = { id, title, level, durationSec, premium, sizeBytes: null };
    const task = this.saveFiles(entry, controller.signal).finally(() => {
      this.tasks.delete(id);
      this.setPercent(id, undefined);
    });
    this.tasks.set(id, { controller, settled: task.catch(() => undefined) });
    try {
      await task;
      return true;
    } catch (error) {
      if (controller.signal.aborted) return false;
      throw error;
    }
  }

  /** Cancels the download of `videoId` if it is running, and deletes its files. */
  async remove(videoId: string): Promise<void> {
    const task = this.tasks.get(videoId);
    task?.controller.abort();
    await task?.settled;
    await this.member.files.remove(getDirectory(videoId));
    await this.member.values.update(savedVideos, (entries) => entries.filter(({ id }) => id !== videoId));
  }

  /** Continues the interrupted downloads. One that fails again stays listed as interrupted. */
  async resumeAll(isLocked: (video: SavedVideo) => boolean): Promise<void> {
    const entries = this.member.values
      .get(savedVideos)
      .filter((entry) => entry.sizeBytes === null && !isLocked(entry));
    await Promise.allSettled(entries.map((entry) => this.download(entry)));
  }

  abortAll(): void {
    this.tasks.forEach(({ controller }) => controller.abort());
  }

  /** Reads a complete download. If a file has since gone missing, it marks the download as interrupted. */
  async open(videoId: string): Promise<DownloadedVideo | null> {
    const { files } = this.member;
    const [uri, text] = await Promise.all([
      files.getUri(getVideoPath(videoId)),
      files.readText(getDetailPath(videoId)),
    ]);
    if (!uri || !text) {
      await this.setSize(videoId, null);
      return null;
    }

    const video: VideoDetail = JSON.parse(text);
    const urls = listImageUrls(video);
    const imageUris = await Promise.all(urls.map((_, index) => files.getUri(getImagePath(videoId, index))));
    const toLocalUri = (url: string): string => imageUris[urls.indexOf(url)] ?? url;
    const segments = video.segments.map((segment) => ({
      ...segment,
      thumbUrl: segment.thumbUrl && toLocalUri(segment.thumbUrl),
    }));
    return { uri, video: { ...video, thumbUrl: toLocalUri(video.thumbUrl), segments } };
  }

  private async saveFiles(entry: SavedVideo, signal: AbortSignal): Promise<void> {
    const { files, store, values } = this.member;
    const { id: videoId } = entry;
    await values.update(savedVideos, (entries) => [entry, ...entries.filter(({ id }) => id !== videoId)]);
    const { streamUrl, ...video } = await fetchPlayableVideo(store, videoId);
    const detail: VideoDetail = { ...video, streamUrl: null };
    let totalBytes = 0;
    for (const [index, url] of listImageUrls(detail).entries()) {
      totalBytes += (await files.download(url, getImagePath(videoId, index), { signal })).sizeBytes;
    }
    await files.writeText(getDetailPath(videoId), JSON.stringify(detail));
    const onProgress = (fraction: number): void => {
      if (this.tasks.has(videoId)) this.setPercent(videoId, Math.floor(fraction * 100));
    };
    const options = { signal, onProgress, isResumable: true };
    totalBytes += (await files.download(streamUrl, getVideoPath(videoId), options)).sizeBytes;
    await this.setSize(videoId, totalBytes);
  }

  private setSize(videoId: string, sizeBytes: number | null): Promise<void> {
    return this.member.values.update(savedVideos, (entries) =>
      entries.map((entry) => (entry.id === videoId ? { ...entry, sizeBytes } : entry)),
    );
  }

  private setPercent(videoId: string, percent: number | undefined): void {
    const percents = this.percents$.value;
    if (percents[videoId] !== percent) this.percents$.next({ ...percents, [videoId]: percent });
  }
}

export const getVideoDownloads = memoizeByMember((member) => new VideoDownloads(member));
