import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';

import { IconButton } from './IconButton';
import { InputFrame, type InputFrameProps } from './InputFrame';

/** The server's limit on every `query` parameter. */
const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends Omit<InputFrameProps, 'leading' | 'trailing' | 'invalid'> {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChangeText, placeholder } = props;
  return (
    <InputFrame
      role="searchbox"
      aria-label={placeholder}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      maxLength={MAX_QUERY_LENGTH}
      leading={<Search size={18} color={colors.secondary} />}
      trailing={
        value ? (
          <IconButton
            icon={X}
            label={t('common.clear')}
            variant="muted"
            size={24}
            onPress={() => onChangeText('')}
            style={styles.clear}
          />
        ) : null
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -spacing.md },
});
