import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Footprints from 'lucide-react-native/icons/footprints';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { useNow } from '@/hooks/useClock';
import { useProfile } from '@/hooks/useProfile';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { formatTimer } from '@/utils/dates';
import { formatDistance } from '@/utils/units';
import { calculateDurationSec, isRecording } from '@/utils/walks/activeWalk';

import { useActiveWalk } from '../hooks/useActiveWalk';

export function WalkBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const { unitSystem } = useProfile();
  const now = useNow(1000);
  const walk = useActiveWalk();
  if (!walk) return null;

  const Icon = isRecording(walk) ? Footprints : Pause;
  const duration = formatTimer(calculateDurationSec(walk.session, now.getTime()));
  return (
    <View style={[styles.banner, { paddingTop: top }]}>
      {isFocused && <StatusBar style="light" />}
      <Touchable onPress={() => navigation.navigate('LiveWalk')} style={styles.row}>
        <Icon size={22} color={colors.onPrimary} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} color="onPrimary">
            {t(isRecording(walk) ? 'walks.banner.recording' : 'walks.banner.paused')}
          </AppText>
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            color="onPrimaryMuted"
            style={styles.figures}
          >
            {formatDistance(walk.statistics.distanceM, unitSystem)} · {duration}
          </AppText>
        </View>
        <View style={styles.pill}>
          <AppText variant="smallStrong" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} color="primary">
            {t('walks.banner.open')}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: colors.primary },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
  pill: { paddingHorizontal: 14, paddingVertical: 7, borderRadius: radii.full, backgroundColor: colors.card },
});
