import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/apiError';
import { useDeleteVideoMutation } from '@/api/generated';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useToast } from '@/components/ToastProvider';

interface DeleteVideoButtonProps {
  videoId: string;
  onDeleted: () => void;
}

export function DeleteVideoButton({ videoId, onDeleted }: DeleteVideoButtonProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteVideo, { isLoading }] = useDeleteVideoMutation();

  async function confirmDelete(): Promise<void> {
    const { error } = await deleteVideo({ videoId });
    setIsConfirming(false);
    if (error) showToast({ message: describeError(error) });
    else onDeleted();
  }

  return (
    <>
      <Button
        variant="ghost"
        tone="destructive"
        icon={Trash}
        label={t('adminVideos.editor.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        loading={isLoading}
        title={t('adminVideos.editor.deleteTitle')}
        message={t('adminVideos.editor.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => void confirmDelete()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
