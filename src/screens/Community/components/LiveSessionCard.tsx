import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LiveSessionDetails } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Picture } from '@/components/Picture';
import { spacing } from '@/constants/layout';
import coachImage from '@assets/illustrations/coach.webp';

import { LiveSessionButtons } from './LiveSessionButtons';
import { useLiveSession } from '../hooks/useLiveSession';

/** The next session, at the top of the live Q&A screen. */
export function LiveSessionCard({ nextSession }: { nextSession: LiveSessionDetails | null }): ReactNode {
  const { t } = useTranslation();
  const { session, status, title, details } = useLiveSession(nextSession);
  const isLive = session?.state === 'live';

  return (
    <Card padded={false}>
      <Picture image={coachImage} style={styles.picture} />
      {status ? (
        <View style={styles.status}>
          {isLive ? <Badge label={status} icon={Radio} tone="protein" /> : <Badge label={status} onPrimary />}
        </View>
      ) : null}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="statistic" role="heading">
            {title}
          </AppText>
          {session?.topic ? <AppText variant="bodyStrong">{session.topic}</AppText> : null}
          <AppText variant="small">{details}</AppText>
        </View>
        {session && <LiveSessionButtons session={session} />}
        {session && !isLive && <AppText variant="caption">{t('community.live.joinHint')}</AppText>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 2 },
  status: { position: 'absolute', top: spacing.md, right: spacing.md },
  body: { gap: spacing.md, padding: spacing.lg },
  text: { gap: 2 },
});
