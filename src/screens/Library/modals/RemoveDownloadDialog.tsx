import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';

interface RemoveDownloadDialogProps {
  visible: boolean;
  title: string;
  onRemove: () => void;
  onClose: () => void;
}

export function RemoveDownloadDialog({
  visible,
  title,
  onRemove,
  onClose,
}: RemoveDownloadDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      visible={visible}
      destructive
      title={t('library.download.removeTitle')}
      message={t('library.download.removeMessage', { title })}
      confirmLabel={t('common.remove')}
      onConfirm={() => {
        onClose();
        onRemove();
      }}
      onCancel={onClose}
    />
  );
}
