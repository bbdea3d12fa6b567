import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useRevealAboveKeyboard } from '@/components/FormScrollView';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  value: string;
  onChange: (code: string) => void;
  invalid: boolean;
}

/** Draws one box per digit under a single transparent input, so that paste and autofill work. */
export function CodeField({ value, onChange, invalid }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const fieldRef = useRef<View>(null);
  // This is the screen's only input, so the keyboard is always for it.
  useRevealAboveKeyboard(fieldRef, true);
  return (
    <View ref={fieldRef} collapsable={false}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === value.length && styles.activeBox, invalid && styles.invalidBox]}
          >
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code.label')}
        value={value}
        // `maxLength` would truncate a pasted "123 456" before its space is removed.
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
        testID="code-input"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.destructive },
  // iOS does not deliver touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: colors.transparent },
});
