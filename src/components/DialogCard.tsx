import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { Button } from './Button';

export interface DialogCardProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question and its two buttons, centred in an Overlay. A long question scrolls above the buttons. */
export function DialogCard({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  onConfirm,
  onCancel,
}: DialogCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.centre}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText
            variant="cardTitle"
            role="heading"
            align="center"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {title}
          </AppText>
          <AppText align="center" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {message}
          </AppText>
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="tonal"
            tone="neutral"
            onPress={onCancel}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 56,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.sm },
  buttons: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.md },
});
