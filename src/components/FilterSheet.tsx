import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface FilterSheetProps {
  visible: boolean;
  title: string;
  applyLabel: string;
  canClear: boolean;
  onClear: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet of filters that take effect as they change, so its main button only closes it. */
export function FilterSheet({ applyLabel, canClear, onClear, ...sheetProps }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <View style={styles.footer}>
      <Button label={t('common.clear')} variant="secondary" disabled={!canClear} onPress={onClear} />
      <Button label={applyLabel} onPress={sheetProps.onClose} style={styles.applyButton} />
    </View>
  );
  return <BottomSheet footer={footer} {...sheetProps} />;
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  applyButton: { flex: 1 },
});
