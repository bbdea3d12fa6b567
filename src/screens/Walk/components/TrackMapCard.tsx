import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { spacing } from '@/constants/layout';
import type { MapMarker } from '@/services/MapView';
import { useServices } from '@/services/ServicesContext';
import type { TrackPoint } from '@/utils/geo/types';

import { buildTrackLines } from './trackLines';

export function TrackMapCard({ track }: { track: readonly TrackPoint[] }): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const lines = useMemo(() => buildTrackLines(track), [track]);
  const gapCount = lines.filter(({ kind }) => kind === 'gap').length;
  const markers = track.slice(0, 1).map((coordinate): MapMarker => ({
    id: 'start',
    kind: 'start',
    coordinate,
    label: t('walks.map.start'),
  }));

  return (
    <Card padded={false}>
      <View style={styles.map}>
        <MapView
          accessibilityLabel={t('walks.map.label')}
          focus={track}
          lines={lines}
          markers={markers}
          isInteractive={false}
        />
      </View>
      <View style={styles.caption}>
        <AppText variant="smallStrong">{t('walks.summary.fullRoute')}</AppText>
        {gapCount > 0 && <AppText variant="caption">{t('walks.summary.gaps', { count: gapCount })}</AppText>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 240 },
  caption: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
