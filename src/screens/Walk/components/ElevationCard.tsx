import Mountain from 'lucide-react-native/icons/mountain';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { TrendChart } from '@/components/TrendChart';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useProfile } from '@/hooks/useProfile';
import { buildElevationProfile } from '@/utils/geo/trackStatistics';
import type { TrackPoint } from '@/utils/geo/types';
import { formatLength } from '@/utils/units';

const MAX_SAMPLE_COUNT = 100;

export function ElevationCard({ track }: { track: readonly TrackPoint[] }): ReactNode {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const samples = useMemo(() => {
    const profile = buildElevationProfile(track);
    const stride = Math.ceil(profile.length / MAX_SAMPLE_COUNT);
    return profile
      .filter((_, index) => index % stride === 0)
      .map(({ distanceM, elevationM }) => ({ x: distanceM, y: elevationM }));
  }, [track]);
  const elevationsM = samples.map(({ y }) => y);

  return (
    <Card>
      <View style={styles.header}>
        <Mountain size={16} color={colors.primary} />
        <AppText variant="label" role="heading">
          {t('walks.summary.elevation')}
        </AppText>
      </View>
      {samples.length > 1 ? (
        <>
          <TrendChart data={samples} label={t('walks.summary.elevationChart')} height={72} compact />
          <AppText variant="caption">
            {t('walks.summary.elevationRange', {
              lowest: formatLength(Math.min(...elevationsM), unitSystem),
              highest: formatLength(Math.max(...elevationsM), unitSystem),
            })}
          </AppText>
        </>
      ) : (
        <AppText variant="small">{t('walks.summary.noElevation')}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
