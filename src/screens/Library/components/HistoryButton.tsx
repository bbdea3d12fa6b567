import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useRootNavigation } from '@/navigation/useRootNavigation';

export function HistoryButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <IconButton
      icon={History}
      label={t('library.history.title')}
      color="primary"
      onPress={() => navigation.navigate('WorkoutHistory')}
    />
  );
}
