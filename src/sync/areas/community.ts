import { toApiError } from '@/api/apiError';
import { prependCachedPost } from '@/api/community';
import type { FeedPost, PostInput } from '@/api/generated';
import { i18next } from '@/locales';
import type { Member } from '@/session/Member';
import { getPhotoPath, type PostDraft } from '@/utils/community/postDraft';

import type { JobType } from '../JobType';
import type { SyncArea } from '../SyncArea';
import { uploadMedia } from '../uploadMedia';

export interface QueuedPost extends PostDraft {
  id: string;
}

export async function removeDraftPhoto({ photo }: PostDraft, { files }: Member): Promise<void> {
  if (photo) await files.remove(getPhotoPath(photo.id));
}

async function createPost({ id, text, photo, attachment }: QueuedPost, { http }: Member): Promise<FeedPost> {
  const body: PostInput = {
    id,
    text,
    photoMediaId: photo?.id,
    attachment: attachment && { type: attachment.preview.type, refId: attachment.refId },
  };
  try {
    return (await http.post<FeedPost>('/posts', body)).data;
  } catch (error) {
    // The outbox retries a 429 silently. The daily limit must reach her instead.
    const apiError = toApiError(error);
    throw apiError.code === 'post_limit_reached' ? { ...apiError, status: 403 } : error;
  }
}

export const postJob: JobType<QueuedPost> = {
  kind: 'post',
  async send(queuedPost, member) {
    const { photo } = queuedPost;
    // The file is removed only after the post is stored, so without it this is a repeat of a sent post.
    if (photo && (await member.files.getUri(getPhotoPath(photo.id)))) {
      await uploadMedia(member, { id: photo.id, purpose: 'post', path: getPhotoPath(photo.id) });
    }
    member.store.dispatch(prependCachedPost(await createPost(queuedPost, member)));
    await removeDraftPhoto(queuedPost, member);
  },
  describe: () => i18next.t('community.queued.description'),
  discard: removeDraftPhoto,
};

export const communityArea: SyncArea = { jobTypes: [postJob] };
