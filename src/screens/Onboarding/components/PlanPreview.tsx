import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlanDay } from '@/api/generated';
import { useGetPlanQuery } from '@/api/plan';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import { Skeleton } from '@/components/Skeleton';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { toWholeMinutes } from '@/utils/dates';

const CHART_HEIGHT = 56;

/** One bar per day, as tall as its workout is long. The days that she can open are solid. */
function DurationChart({ days }: { days: PlanDay[] }): ReactNode {
  const maxDurationSec = Math.max(1, ...days.map(({ video }) => video?.durationSec ?? 0));
  return (
    <View aria-hidden style={styles.chart}>
      {days.map(({ id, video, requiresPremium }) => (
        <View
          key={id}
          style={[
            styles.bar,
            {
              height: ((video?.durationSec ?? 0) / maxDurationSec) * CHART_HEIGHT,
              backgroundColor: requiresPremium ? colors.primaryBorder : colors.primary,
            },
          ]}
        />
      ))}
    </View>
  );
}

/** The shape of her 30 days and her first workout. If the plan does not load, its description remains. */
export function PlanPreview(): ReactNode {
  const { t } = useTranslation();
  const { data: plan, isLoading } = useGetPlanQuery();
  const firstVideo = plan?.days[0]?.video;
  return (
    <Card>
      <AppText variant="label" role="heading">
        {t('onboarding.summary.plan')}
      </AppText>
      {isLoading && <Skeleton height={CHART_HEIGHT} />}
      {plan && <DurationChart days={plan.days} />}
      <AppText variant="small">{t('onboarding.summary.planDescription')}</AppText>
      {firstVideo && (
        <View style={styles.firstWorkout}>
          <Divider />
          <ListRow
            image={{ uri: firstVideo.thumbUrl }}
            imageShape="wide"
            icon={Dumbbell}
            tone="primary"
            eyebrow={t('onboarding.summary.firstWorkout')}
            title={firstVideo.title}
            subtitle={t('onboarding.summary.minutes', { minutes: toWholeMinutes(firstVideo.durationSec) })}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, minHeight: 4, borderRadius: 3 },
  firstWorkout: { gap: spacing.xs, marginBottom: -10 },
});
