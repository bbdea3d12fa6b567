import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useAppSelector } from '@/store/hooks';
import { selectUnsyncedCount } from '@/sync/recordSelectors';
import { recordTypes } from '@/sync/registry';

const ENTRY_TYPE_NAMES = recordTypes.filter((type) => !type.isAutomatic).map((type) => type.name);

/** Says when entries wait for a connection or were refused. Renders nothing while sync is working. */
export function SyncNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const rejectedCount = useAppSelector((state) => selectUnsyncedCount(state, 'rejected'));
  const delayedCount = useAppSelector((state) =>
    !state.outbox.isOnline || state.outbox.hasLastSyncFailed
      ? selectUnsyncedCount(state, 'pending', ENTRY_TYPE_NAMES)
      : 0,
  );

  if (rejectedCount > 0) {
    return (
      <Notice
        variant="warning"
        message={t('sync.rejected', { count: rejectedCount })}
        actionLabel={t('sync.review')}
        onAction={() => navigation.navigate('SyncIssues')}
      />
    );
  }
  if (delayedCount > 0) {
    return (
      <Notice
        variant="warning"
        icon={CloudOff}
        message={t(isOnline ? 'sync.delayed' : 'sync.offlineWithPending', { count: delayedCount })}
      />
    );
  }
  return isOnline ? null : <Notice variant="warning" icon={CloudOff} message={t('sync.offline')} />;
}
