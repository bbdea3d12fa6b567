import Plus from 'lucide-react-native/icons/plus';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { communityApi } from '@/api/community';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { ScreenProps } from '@/navigation/types';
import { useSocketEvents } from '@/screens/Community/hooks/useSocketEvents';

import { SessionRow } from './components/SessionRow';

const PERIODS = ['upcoming', 'past'] as const;

export function AdminLiveSessionsScreen({ navigation, route }: ScreenProps<'AdminLiveSessions'>): ReactNode {
  const { t } = useTranslation();
  const period = route.params?.period ?? 'upcoming';
  const sessions = communityApi.useLiveSessionPagesInfiniteQuery({ period });
  useSocketEvents();

  return (
    <Screen
      header={<ScreenHeader title={t('community.sessions.title')} />}
      footer={
        <Button
          icon={Plus}
          label={t('community.sessions.schedule')}
          onPress={() => navigation.navigate('AdminLiveSessionEditor')}
        />
      }
      scroll={false}
      padded={false}
    >
      <PagedList
        query={sessions}
        header={
          <SegmentedControl
            label={t('community.sessions.title')}
            options={PERIODS.map((value) => ({ value, label: t(`community.sessions.${value}`) }))}
            value={period}
            onChange={(value) => navigation.setParams({ period: value })}
          />
        }
        empty={
          <EmptyState
            icon={Radio}
            title={t(`community.sessions.empty.${period}`)}
            message={t(`community.sessions.emptyMessage.${period}`)}
          />
        }
        renderItem={(session) => (
          <SessionRow
            session={session}
            onPress={() => navigation.navigate('AdminLiveSession', { sessionId: session.id })}
          />
        )}
      />
    </Screen>
  );
}
