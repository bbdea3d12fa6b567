import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { spacing } from '@/constants/layout';

export function DeleteButton({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Trash}
      label={t('trackers.deleteEntry', { name })}
      size={36}
      color="secondary"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.sm } });
