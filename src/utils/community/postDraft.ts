import type { FeedPost } from '@/api/generated';

export type Achievement = NonNullable<FeedPost['attachment']>;

export interface DraftAttachment {
  refId: string;
  /** For display on this phone only. The server takes its own snapshot of the record. */
  preview: Achievement;
}

export interface PostDraft {
  text: string;
  photo: { id: string; aspectRatio: number } | null;
  attachment: DraftAttachment | null;
}

export const draftValue = {
  name: 'postDraft',
  defaultValue: { text: '', photo: null, attachment: null } as PostDraft,
};

export function isDraftEmpty({ text, photo, attachment }: PostDraft): boolean {
  return !text.trim() && !photo && !attachment;
}

export function getPhotoPath(photoId: string): string {
  return `posts/${photoId}.jpg`;
}
