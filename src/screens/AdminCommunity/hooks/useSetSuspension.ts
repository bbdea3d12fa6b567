import { useTranslation } from 'react-i18next';

import { type CommunityMember, useSetMemberSuspensionMutation } from '@/api/generated';
import { useRequestToast } from '@/screens/Community/hooks/useRequestToast';

export function useSetSuspension(): (member: CommunityMember, isSuspended: boolean) => Promise<boolean> {
  const { t } = useTranslation();
  const runRequest = useRequestToast();
  const [setSuspension] = useSetMemberSuspensionMutation();
  return ({ id, displayName: name }, isSuspended) =>
    runRequest(
      setSuspension({ memberId: id, suspensionInput: { isSuspended } }),
      t(isSuspended ? 'community.moderation.done.suspend' : 'community.moderation.done.lift', { name }),
    );
}
