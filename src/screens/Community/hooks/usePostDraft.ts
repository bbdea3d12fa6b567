import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ToastProvider';
import { useSave } from '@/hooks/useSave';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useMember } from '@/session/hooks';
import { postJob, removeDraftPhoto } from '@/sync/areas/community';
import { draftValue, getPhotoPath, type PostDraft } from '@/utils/community/postDraft';
import { createId } from '@/utils/ids';
import { pickImage, resizeImage } from '@/utils/images';

const MAX_PHOTO_SIDE_PX = 1600;

interface PostDraftEditor {
  draft: PostDraft;
  changeDraft: (changes: Partial<PostDraft>) => Promise<boolean>;
  choosePhoto: () => Promise<void>;
  removePhoto: () => Promise<void>;
  /** Moves the draft to the outbox. Resolves to whether it is stored there. */
  queuePost: () => Promise<boolean>;
}

/** The member's one draft. Every change is written to disk, so leaving the screen or the app loses nothing. */
export function usePostDraft(): PostDraftEditor {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const member = useMember();
  const save = useSave();
  const [draft, setDraft] = useStoredValue(draftValue);

  const changeDraft = (changes: Partial<PostDraft>): Promise<boolean> =>
    save(member.values.update(draftValue, (current) => ({ ...current, ...changes })));

  async function replacePhoto(photo: PostDraft['photo']): Promise<void> {
    if (await changeDraft({ photo })) await save(removeDraftPhoto(draft, member));
  }

  async function choosePhoto(): Promise<void> {
    try {
      const original = await pickImage();
      if (!original) return;
      const { uri, width, height } = await resizeImage(original.uri, MAX_PHOTO_SIDE_PX);
      const id = createId();
      await member.files.importFile(uri, getPhotoPath(id));
      await replacePhoto({ id, aspectRatio: width / height });
    } catch {
      showToast({ message: t('community.compose.photoFailed') });
    }
  }

  function queuePost(): Promise<boolean> {
    const id = createId();
    const enqueued = member.jobs.enqueue(postJob, id, { ...draft, id, text: draft.text.trim() });
    return save(enqueued.then(() => setDraft(draftValue.defaultValue)));
  }

  return { draft, changeDraft, choosePhoto, removePhoto: () => replacePhoto(null), queuePost };
}
