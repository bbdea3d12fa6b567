import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/layout';

const MARKER_SIZE = 26;

interface CheckableRowProps {
  /** Shown in the circle until the row is ticked. */
  stepNumber?: number;
  renderContent: (isChecked: boolean) => ReactNode;
}

/** An ingredient or a step that she ticks off while she cooks. */
export function CheckableRow({ stepNumber, renderContent }: CheckableRowProps): ReactNode {
  const [isChecked, setIsChecked] = useState(false);
  const isStep = stepNumber !== undefined;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => setIsChecked(!isChecked)}
      style={[styles.row, isStep ? styles.stepRow : styles.ingredientRow]}
    >
      <View style={[styles.marker, isStep && styles.stepMarker, isChecked && styles.checkedMarker]}>
        {isChecked && <Check size={16} strokeWidth={3} color={colors.onPrimary} />}
        {!isChecked && isStep && (
          <AppText variant="smallStrong" color="primary" maxFontSizeMultiplier={1.2}>
            {stepNumber}
          </AppText>
        )}
      </View>
      {renderContent(isChecked)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', gap: spacing.md, paddingVertical: 10 },
  ingredientRow: { alignItems: 'center', borderBottomWidth: 1, borderBottomColor: colors.cardBorder },
  stepRow: { alignItems: 'flex-start' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  stepMarker: { borderWidth: 0, backgroundColor: colors.primaryTint },
  checkedMarker: { borderWidth: 0, backgroundColor: colors.primary },
});
