import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { communityApi } from '@/api/community';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { MemberRow } from '@/screens/Community/components/MemberRow';

import { useSetSuspension } from '../hooks/useSetSuspension';

export function SuspendedMembers({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const members = communityApi.useSuspendedMemberPagesInfiniteQuery();
  const setSuspension = useSetSuspension();
  return (
    <PagedList
      query={members}
      header={header}
      empty={<EmptyState icon={UserCheck} tone="success" title={t('community.moderation.noSuspensions')} />}
      renderItem={(member) => (
        <MemberRow
          member={member}
          actionLabel={t('community.moderation.lift')}
          onAction={() => void setSuspension(member, false)}
        />
      )}
    />
  );
}
