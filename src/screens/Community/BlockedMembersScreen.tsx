import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { communityApi } from '@/api/community';
import { useUnblockMemberMutation } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { MemberRow } from './components/MemberRow';
import { useRequestToast } from './hooks/useRequestToast';

export function BlockedMembersScreen(): ReactNode {
  const { t } = useTranslation();
  const runRequest = useRequestToast();
  const members = communityApi.useBlockedMemberPagesInfiniteQuery();
  const [unblockMember] = useUnblockMemberMutation();
  return (
    <Screen header={<ScreenHeader title={t('community.block.listTitle')} />} scroll={false} padded={false}>
      <PagedList
        query={members}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('community.block.empty')}
            message={t('community.block.emptyMessage')}
          />
        }
        renderItem={(member) => (
          <MemberRow
            member={member}
            actionLabel={t('community.block.unblock')}
            onAction={() =>
              void runRequest(
                unblockMember({ memberId: member.id }),
                t('community.block.unblocked', { name: member.displayName }),
              )
            }
          />
        )}
      />
    </Screen>
  );
}
