import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveSessionDetails } from '@/api/generated';
import { Button } from '@/components/Button';
import { FeaturedCard } from '@/components/FeaturedCard';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useServices } from '@/services/ServicesContext';
import { formatSessionStart } from '@/utils/community/times';

/** Leads to the next live session, or to the editor when none is scheduled. */
export function NextSessionCard({ session }: { session: LiveSessionDetails | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { clock } = useServices();

  if (!session) {
    return (
      <FeaturedCard
        eyebrow={t('admin.session.next')}
        title={t('admin.session.none')}
        description={t('admin.session.noneDescription')}
      >
        <Button
          variant="onPrimary"
          label={t('admin.session.schedule')}
          onPress={() => navigation.navigate('AdminLiveSessionEditor')}
        />
      </FeaturedCard>
    );
  }

  const questionCount = t('community.sessions.questionCount', { count: session.questionCount });
  return (
    <FeaturedCard
      eyebrow={t(session.state === 'live' ? 'admin.session.live' : 'admin.session.next')}
      title={formatSessionStart(new Date(session.startsAt), clock.now())}
      description={[session.topic, questionCount].filter(Boolean).join(' · ')}
    >
      <Button
        variant="onPrimary"
        label={t('admin.session.open')}
        onPress={() => navigation.navigate('AdminLiveSession', { sessionId: session.id })}
      />
    </FeaturedCard>
  );
}
