import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { communityApi } from '@/api/community';
import type { ModerationItem } from '@/api/generated';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { useModerateContent } from '@/screens/Community/hooks/useModerateContent';

import { ModerationCard } from './ModerationCard';
import { useSetSuspension } from '../hooks/useSetSuspension';

export function ReportQueue({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const queue = communityApi.useModerationPagesInfiniteQuery();
  const moderateContent = useModerateContent();
  const setSuspension = useSetSuspension();
  const [item, setItem] = useState<ModerationItem>();
  const [step, setStep] = useState<'menu' | 'remove' | 'suspend' | null>(null);
  const closeStep = (): void => setStep(null);

  function openStep(selectedItem: ModerationItem, nextStep: typeof step): void {
    setItem(selectedItem);
    setStep(nextStep);
  }

  function getSuspensionAction({ author, isAuthorSuspended }: ModerationItem): SheetAction {
    return isAuthorSuspended
      ? {
          label: t('community.moderation.lift'),
          icon: UserCheck,
          onPress: () => void setSuspension(author, false),
        }
      : {
          label: t('community.moderation.suspend'),
          icon: UserX,
          destructive: true,
          onPress: () => setStep('suspend'),
        };
  }

  return (
    <>
      <PagedList
        query={queue}
        header={header}
        skeletonHeight={200}
        empty={
          <EmptyState
            icon={ShieldCheck}
            tone="success"
            title={t('community.moderation.empty')}
            message={t('community.moderation.emptyMessage')}
          />
        }
        renderItem={(row) => (
          <ModerationCard
            item={row}
            onRemove={() => openStep(row, 'remove')}
            onOpenMenu={() => openStep(row, 'menu')}
          />
        )}
      />
      {item && (
        <>
          <ActionSheet
            visible={step === 'menu'}
            title={item.author.displayName}
            actions={[getSuspensionAction(item)]}
            onClose={closeStep}
          />
          <ConfirmDialog
            visible={step === 'remove'}
            title={t(`community.moderation.removeTitle.${item.type}`)}
            message={t(`community.delete.message.${item.type}`)}
            confirmLabel={t('community.moderation.removeConfirm')}
            destructive
            onConfirm={() => {
              closeStep();
              void moderateContent(item, 'remove');
            }}
            onCancel={closeStep}
          />
          <ConfirmDialog
            visible={step === 'suspend'}
            title={t('community.moderation.suspendTitle', { name: item.author.displayName })}
            message={t('community.moderation.suspendMessage')}
            confirmLabel={t('community.moderation.suspendConfirm')}
            destructive
            onConfirm={() => {
              closeStep();
              void setSuspension(item.author, true);
            }}
            onCancel={closeStep}
          />
        </>
      )}
    </>
  );
}
