import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Leaf from 'lucide-react-native/icons/leaf';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { type ColorName, colors } from '@/constants/colors';

import { type DayStatus, getDayStatus } from '../dayStatus';
import type { MemberPlanDay } from '../hooks/usePlan';

export interface DayAppearance {
  background: ColorName;
  foreground: ColorName;
  border?: ColorName;
  icon?: LucideIcon;
}

export const DAY_APPEARANCES: Record<DayStatus, DayAppearance> = {
  done: { background: 'successTint', foreground: 'successText', icon: Check },
  restDone: { background: 'successTint', foreground: 'successText', icon: Moon },
  skipped: { background: 'muted', foreground: 'body', icon: SkipForward },
  premium: { background: 'card', foreground: 'secondary', border: 'inputBorder' },
  available: { background: 'primary', foreground: 'onPrimary' },
  rest: { background: 'fastingTint', foreground: 'fastingText', icon: Moon },
  recovery: { background: 'fatTint', foreground: 'fatText', icon: Leaf },
  notReached: { background: 'muted', foreground: 'body' },
};
const FIRST_PREMIUM_APPEARANCE: DayAppearance = {
  background: 'pointsTint',
  foreground: 'pointsText',
  icon: Lock,
};

interface DayTileProps {
  day: MemberPlanDay;
  /** Only the first day that needs Premium carries the lock. The later ones are outlined. */
  hasLock: boolean;
}

/** One day's coloured square. It fills its parent. */
export function DayTile({ day, hasLock }: DayTileProps): ReactNode {
  const {
    background,
    foreground,
    border = background,
    icon: Icon,
  } = hasLock ? FIRST_PREMIUM_APPEARANCE : DAY_APPEARANCES[getDayStatus(day)];
  const hasNumber = day.state !== 'done';
  return (
    <View style={[styles.tile, { backgroundColor: colors[background], borderColor: colors[border] }]}>
      {hasNumber && (
        <AppText
          variant={Icon ? 'smallStrong' : 'bodyStrong'}
          color={foreground}
          maxFontSizeMultiplier={Icon ? 1.1 : 1.3}
        >
          {day.dayIndex}
        </AppText>
      )}
      {Icon && <Icon size={hasNumber ? 11 : 18} strokeWidth={2.4} color={colors[foreground]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 10, borderWidth: 1 },
});
