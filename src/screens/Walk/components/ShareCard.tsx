import { LinearGradient } from 'expo-linear-gradient';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import type { WalkRecord } from '@/api/generated';
import { Logo } from '@/components/Logo';
import { colors } from '@/constants/colors';
import { useProfile } from '@/hooks/useProfile';
import { formatLocalDate, formatTimer } from '@/utils/dates';
import type { Coordinate } from '@/utils/geo/types';
import { formatFixed, formatNumber } from '@/utils/numbers';
import { formatLength, getUnitLabels, toDisplayDistance } from '@/utils/units';
import { getWalkName } from '@/utils/walks/walkName';

import { PathDrawing } from './PathDrawing';

/** The card is laid out on a 360 by 450 grid, and scaled to `width`. */
const GRID = { width: 360, height: 450 };

interface ShareCardProps {
  walk: Omit<WalkRecord, 'track'>;
  /** The track without its private ends. */
  publicSegments: Coordinate[][];
  width: number;
}

export function ShareCard({ walk, publicSegments, width }: ShareCardProps): ReactNode {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const scale = width / GRID.width;
  const figures = [
    { label: t('walks.stats.time'), value: formatTimer(walk.durationSec) },
    { label: t('walks.stats.climb'), value: formatLength(walk.elevationGainM, unitSystem) },
    {
      label: t(walk.areStepsEstimated ? 'walks.stats.estimatedSteps' : 'walks.stats.steps'),
      value: formatNumber(walk.steps),
    },
  ];

  // The card is a picture, so its text ignores the phone's font size.
  const renderText = (text: string, fontSize: number, style: 'strong' | 'muted'): ReactNode => (
    <Text allowFontScaling={false} numberOfLines={1} style={[styles[style], { fontSize: fontSize * scale }]}>
      {text}
    </Text>
  );

  return (
    <LinearGradient
      colors={[colors.primary, colors.primaryDeep]}
      style={[styles.card, { width, height: GRID.height * scale, padding: 22 * scale }]}
    >
      <View style={styles.header}>
        <View style={styles.fill}>
          {renderText(getWalkName(walk), 19, 'strong')}
          {renderText(formatLocalDate(walk.date, 'd MMMM yyyy'), 13, 'muted')}
        </View>
        <Logo size={28 * scale} showName onPrimary />
      </View>
      <View style={[styles.fill, styles.centred]}>
        {publicSegments.length > 0 ? (
          <PathDrawing
            segments={publicSegments}
            width={280 * scale}
            height={205 * scale}
            color={colors.onPrimary}
            strokeWidth={6 * scale}
          />
        ) : (
          <Footprints size={120 * scale} color={colors.primaryBorder} strokeWidth={1.25} />
        )}
      </View>
      <View accessible style={[styles.distance, { gap: 6 * scale, marginBottom: 10 * scale }]}>
        {renderText(formatFixed(toDisplayDistance(walk.distanceM, unitSystem), 2), 54, 'strong')}
        {renderText(getUnitLabels(unitSystem).distance, 20, 'strong')}
      </View>
      <View style={styles.header}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={[styles.fill, styles.centred]}>
            {renderText(value, 20, 'strong')}
            {renderText(label, 13, 'muted')}
          </View>
        ))}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.primary },
  header: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  distance: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center' },
  strong: { color: colors.onPrimary, fontWeight: '700' },
  muted: { color: colors.onPrimaryMuted },
});
