import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/apiError';
import { api, useUpdateProfileMutation } from '@/api/generated';
import { listChangedProfileTags } from '@/api/profile';
import { useToast } from '@/components/ToastProvider';
import { useMember } from '@/session/hooks';
import { uploadMedia } from '@/sync/uploadMedia';
import { createId } from '@/utils/ids';
import { pickImage, resizeImage } from '@/utils/images';

const MAX_SIDE_PX = 1024;
const UPLOAD_PATH = 'avatar.jpg';

interface AvatarEditor {
  choosePhoto: () => void;
  removePhoto: () => void;
  isSaving: boolean;
}

export function useAvatar(): AvatarEditor {
  const { t } = useTranslation();
  const member = useMember();
  const { showToast } = useToast();
  const [updateProfile] = useUpdateProfileMutation();
  const [isSaving, setIsSaving] = useState(false);

  async function saveAvatar(avatarMediaId: string | null) {
    await updateProfile({ profilePatch: { avatarMediaId } }).unwrap();
    member.store.dispatch(api.util.invalidateTags(listChangedProfileTags({ avatarMediaId })));
  }

  async function uploadChosenPhoto() {
    const image = await pickImage();
    if (!image) return;
    const id = createId();
    await member.files.importFile((await resizeImage(image.uri, MAX_SIDE_PX)).uri, UPLOAD_PATH);
    await uploadMedia(member, { id, purpose: 'avatar', path: UPLOAD_PATH }).finally(() =>
      member.files.remove(UPLOAD_PATH),
    );
    await saveAvatar(id);
  }

  function trackChange(change: Promise<void>) {
    setIsSaving(true);
    const unreadableMessage = t('settings.photo.unreadable');
    change
      .catch((error) => showToast({ message: describeError(error, { image_invalid: unreadableMessage }) }))
      .finally(() => setIsSaving(false));
  }

  return {
    choosePhoto: () => trackChange(uploadChosenPhoto()),
    removePhoto: () => trackChange(saveAvatar(null)),
    isSaving,
  };
}
