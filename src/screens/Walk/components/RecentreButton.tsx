import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { spacing } from '@/constants/layout';

export function RecentreButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={LocateFixed}
      label={t('walks.map.recentre')}
      variant="floating"
      color="primary"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.screen, bottom: spacing.lg },
});
