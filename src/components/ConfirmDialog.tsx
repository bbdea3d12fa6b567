import type { ReactNode } from 'react';

import { DialogCard, type DialogCardProps } from './DialogCard';
import { Overlay } from './Overlay';

interface ConfirmDialogProps extends DialogCardProps {
  visible: boolean;
}

export function ConfirmDialog({ visible, ...cardProps }: ConfirmDialogProps): ReactNode {
  return (
    <Overlay visible={visible} label={cardProps.title} onClose={cardProps.onCancel}>
      <DialogCard {...cardProps} />
    </Overlay>
  );
}
