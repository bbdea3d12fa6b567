import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { formatNumber } from '@/utils/numbers';
import { countCharacters } from '@/utils/text';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { InputFrame, type InputFrameProps } from './InputFrame';

export interface TextFieldProps extends Omit<InputFrameProps, 'leading' | 'trailing' | 'invalid'> {
  label: string;
  value: string;
  error?: string | null;
  hint?: string;
  /** Shows a counter in code points. Longer text is kept, so that pasting loses nothing. */
  maxCharacters?: number;
  suffix?: string;
  hideLabel?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  value,
  error,
  hint,
  maxCharacters,
  suffix,
  hideLabel = false,
  containerStyle,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const characterCount = countCharacters(value);
  const isTooLong = maxCharacters !== undefined && characterCount > maxCharacters;
  const isTextLarge = useIsTextLarge();
  useAnnouncement(error);

  return (
    <View style={[styles.field, containerStyle]}>
      {!hideLabel && (
        <AppText aria-hidden variant="smallStrong" color="body">
          {label}
        </AppText>
      )}
      <InputFrame
        aria-label={label}
        value={value}
        invalid={Boolean(error) || isTooLong}
        trailing={
          suffix ? (
            <AppText color="secondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {suffix}
            </AppText>
          ) : null
        }
        {...inputProps}
      />
      {error || hint || maxCharacters ? (
        <View style={[styles.footer, isTextLarge && styles.stackedFooter]}>
          {error ? (
            <View style={styles.message}>
              <FieldError message={error} />
            </View>
          ) : null}
          {!error && hint ? (
            <AppText variant="caption" style={styles.message}>
              {hint}
            </AppText>
          ) : null}
          {maxCharacters ? (
            <AppText variant="caption" color={isTooLong ? 'destructiveText' : 'secondary'}>
              {t('common.characterCount', {
                length: formatNumber(characterCount),
                limit: formatNumber(maxCharacters),
              })}
            </AppText>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.md },
  stackedFooter: { flexDirection: 'column', gap: 0 },
  message: { flexGrow: 1, flexShrink: 1 },
});
