import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { colors, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { useProfile } from '@/hooks/useProfile';
import { calculateBearing } from '@/utils/geo/geodesy';
import { formatDistance, formatLength } from '@/utils/units';
import { type ActiveWalk, isRecording } from '@/utils/walks/activeWalk';

import { DirectionArrow } from './DirectionArrow';

const MAX_SHORT_DISTANCE_M = 1000;

interface Guidance {
  symbol: ReactNode;
  title: string;
  detail: string;
}

const renderIcon = (Icon: LucideIcon): ReactNode => <Icon size={24} color={colors.onPrimary} />;

function useGuidance(walk: ActiveWalk): Guidance {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const { position, progress, course, session } = walk;
  const name = session.route?.name ?? t('walks.freeWalk');

  if (!isRecording(walk)) {
    return { symbol: renderIcon(Pause), title: t('walks.live.paused'), detail: t('walks.live.pausedDetail') };
  }
  if (!position) return { symbol: renderIcon(LocateFixed), title: name, detail: t('walks.live.locating') };
  if (!progress) return { symbol: renderIcon(Footprints), title: name, detail: t('walks.live.recording') };

  const nextPoint = session.route?.points[progress.nextIndex];
  if (!nextPoint) {
    const detail = t('walks.live.routeCompleteDetail');
    return { symbol: renderIcon(Flag), title: t('walks.live.routeComplete'), detail };
  }
  const format = progress.distanceToNextM < MAX_SHORT_DISTANCE_M ? formatLength : formatDistance;
  return {
    symbol: <DirectionArrow bearing={calculateBearing(position, nextPoint)} course={course} />,
    title: format(progress.distanceToNextM, unitSystem),
    detail: t(progress.nextIndex === 0 ? 'walks.live.toStart' : 'walks.live.toNextPoint', { name }),
  };
}

export function GuidanceCard({ walk, onMinimise }: { walk: ActiveWalk; onMinimise: () => void }): ReactNode {
  const { t } = useTranslation();
  const { symbol, title, detail } = useGuidance(walk);
  return (
    <View style={[styles.card, !isRecording(walk) && styles.pausedCard]}>
      <View style={styles.tile}>{symbol}</View>
      <View style={styles.text}>
        <AppText
          variant="statistic"
          color="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText
          variant="small"
          color="onPrimaryMuted"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {detail}
        </AppText>
      </View>
      <IconButton
        icon={ChevronDown}
        label={t('walks.live.minimise')}
        color="onPrimary"
        onPress={onMinimise}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.featured,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  pausedCard: { backgroundColor: colors.inverse },
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: `${colors.onPrimary}2e`,
  },
  text: { flex: 1, marginLeft: spacing.md },
});
