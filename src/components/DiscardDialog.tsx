import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DialogCard } from './DialogCard';
import { Overlay } from './Overlay';

interface DiscardCardProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

interface DiscardDialogProps extends DiscardCardProps {
  visible: boolean;
}

export function DiscardCard({ onDiscard, onKeepEditing }: DiscardCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <DialogCard
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      destructive
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}

/** For a screen. A sheet asks by itself, through BottomSheet's `isDirty`. */
export function DiscardDialog({ visible, ...cardProps }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay visible={visible} label={t('common.discardTitle')} onClose={cardProps.onKeepEditing}>
      <DiscardCard {...cardProps} />
    </Overlay>
  );
}
