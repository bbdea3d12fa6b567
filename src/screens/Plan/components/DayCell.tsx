import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Leaf from 'lucide-react-native/icons/leaf';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { type ColorName, colors } from '@/constants/colors';
import { MIN_TOUCH_TARGET } from '@/constants/layout';

import type { MemberPlanDay } from '../hooks/usePlan';

interface Appearance {
  background: ColorName;
  foreground: ColorName;
  icon?: LucideIcon;
}

export const DAY_APPEARANCES = {
  done: { background: 'successTint', foreground: 'successText', icon: Check },
  restDone: { background: 'successTint', foreground: 'successText', icon: Moon },
  skipped: { background: 'card', foreground: 'secondary', icon: SkipForward },
  premium: { background: 'card', foreground: 'secondary', icon: Lock },
  available: { background: 'primary', foreground: 'onPrimary' },
  rest: { background: 'fastingTint', foreground: 'fastingText', icon: Moon },
  recovery: { background: 'fatTint', foreground: 'fatText', icon: Leaf },
  notReached: { background: 'muted', foreground: 'body' },
} satisfies Record<string, Appearance>;

export type DayStatus = keyof typeof DAY_APPEARANCES;

export function getDayStatus({ state, kind, needsPremium }: MemberPlanDay): DayStatus {
  if (state === 'done') return kind === 'rest' ? 'restDone' : 'done';
  if (state === 'skipped') return 'skipped';
  if (needsPremium) return 'premium';
  if (state === 'available') return 'available';
  return kind === 'workout' ? 'notReached' : kind;
}

interface DayCellProps {
  day: MemberPlanDay;
  onPress: () => void;
}

export function DayCell({ day, onPress }: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const status = getDayStatus(day);
  const { background, foreground, icon: Icon }: Appearance = DAY_APPEARANCES[status];
  const hasNumber = status !== 'done' && status !== 'restDone';
  return (
    <Touchable
      aria-label={t('plan.dayLabel', { day: day.dayIndex, status: t(`plan.status.${status}`) })}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          { backgroundColor: colors[background] },
          status === 'skipped' && styles.skipped,
          status === 'premium' && styles.premium,
        ]}
      >
        {hasNumber && (
          <AppText
            variant={Icon ? 'smallStrong' : 'bodyStrong'}
            color={foreground}
            maxFontSizeMultiplier={1.3}
          >
            {day.dayIndex}
          </AppText>
        )}
        {Icon && <Icon size={hasNumber ? 11 : 18} strokeWidth={2.4} color={colors[foreground]} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: `${100 / 7 - 0.001}%`, minHeight: MIN_TOUCH_TARGET, aspectRatio: 1, padding: 3 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  premium: { borderWidth: 1, borderColor: colors.inputBorder },
  skipped: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
});
