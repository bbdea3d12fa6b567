import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { StatRow } from '@/components/StatRow';
import { spacing } from '@/constants/layout';
import { useProfile } from '@/hooks/useProfile';
import type { WalkListItem } from '@/sync/areas/walks';
import { formatNumber } from '@/utils/numbers';
import { getUnitLabels, toDisplayDistance } from '@/utils/units';
import { sumDistanceM } from '@/utils/walks/totals';

import { Landscape } from './Landscape';

/** The totals of every walk. `walks` must not be empty. */
export function WalkTotalsCard({ walks }: { walks: WalkListItem[] }): ReactNode {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const unit = getUnitLabels(unitSystem).distance;
  const formatValue = (distanceM: number): string =>
    formatNumber(toDisplayDistance(distanceM, unitSystem), 1);
  const longestM = Math.max(...walks.map(({ distanceM }) => distanceM));

  return (
    <Card padded={false}>
      <Landscape />
      <View style={styles.totals}>
        <StatRow
          items={[
            { label: t('walks.history.walks', { count: walks.length }), value: formatNumber(walks.length) },
            { label: t('walks.history.total', { unit }), value: formatValue(sumDistanceM(walks)) },
            { label: t('walks.history.longest', { unit }), value: formatValue(longestM) },
          ]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { padding: spacing.md },
});
