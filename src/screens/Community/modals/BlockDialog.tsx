import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type CommunityMember, useBlockMemberMutation } from '@/api/generated';
import { ConfirmDialog } from '@/components/ConfirmDialog';

import { useRequestToast } from '../hooks/useRequestToast';

interface BlockDialogProps {
  visible: boolean;
  member: CommunityMember;
  onClose: () => void;
  onBlocked?: () => void;
}

export function BlockDialog({ visible, member, onClose, onBlocked }: BlockDialogProps): ReactNode {
  const { t } = useTranslation();
  const runRequest = useRequestToast();
  const [blockMember] = useBlockMemberMutation();
  const name = member.displayName;

  async function confirmBlock(): Promise<void> {
    onClose();
    if (await runRequest(blockMember({ memberId: member.id }), t('community.block.done', { name })))
      onBlocked?.();
  }

  return (
    <ConfirmDialog
      visible={visible}
      title={t('community.block.title', { name })}
      message={t('community.block.message')}
      confirmLabel={t('community.block.confirm')}
      destructive
      onConfirm={() => void confirmBlock()}
      onCancel={onClose}
    />
  );
}
