import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonList } from '@/components/SkeletonList';
import { useRefresh } from '@/hooks/useRefresh';
import { SyncNotice } from '@/screens/Status/SyncNotice';
import { useMember } from '@/session/hooks';
import { refreshTrackers } from '@/trackers/refreshTrackers';

interface TrackerScreenProps {
  title: string;
  isLoading: boolean;
  action?: ReactNode;
  children: ReactNode;
}

export function TrackerScreen({ title, isLoading, action, children }: TrackerScreenProps): ReactNode {
  const member = useMember();
  const { isRefreshing, refresh } = useRefresh(() => refreshTrackers(member));
  return (
    <Screen
      header={<ScreenHeader title={title} action={action} />}
      refreshing={isRefreshing}
      onRefresh={refresh}
    >
      <SyncNotice />
      {isLoading ? <SkeletonList count={2} itemHeight={240} /> : children}
    </Screen>
  );
}
