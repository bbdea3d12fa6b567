import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  /** Spreads the buttons over the full width. `label` still names them for screen readers. */
  hideLabel?: boolean;
  valueText?: string;
  /** Shown between the buttons in place of `valueText`, for a value that can also be typed. */
  children?: ReactNode;
  onDecrement: () => void;
  onIncrement: () => void;
  canDecrement?: boolean;
  canIncrement?: boolean;
}

export function Stepper({
  label,
  hideLabel = false,
  valueText,
  children,
  onDecrement,
  onIncrement,
  canDecrement = true,
  canIncrement = true,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.row}>
      {!hideLabel && <AppText variant="bodyStrong">{label}</AppText>}
      <View style={[styles.controls, (hideLabel || isTextLarge) && styles.fullWidthControls]}>
        <IconButton
          icon={Minus}
          label={t('common.decrease', { label })}
          variant="outline"
          size={40}
          disabled={!canDecrement}
          onPress={onDecrement}
        />
        {children ?? (
          <AppText variant="cardTitle" align="center" aria-live="polite" style={styles.value}>
            {valueText}
          </AppText>
        )}
        <IconButton
          icon={Plus}
          label={t('common.increase', { label })}
          variant="outline"
          size={40}
          disabled={!canIncrement}
          onPress={onIncrement}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  controls: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fullWidthControls: { flexBasis: '100%', justifyContent: 'space-between' },
  value: { flexShrink: 1, minWidth: 96, fontVariant: ['tabular-nums'] },
});
