import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { EmptyState } from '@/components/EmptyState';

import { AchievementRow } from '../components/AchievementRow';
import type { AchievementOption } from '../hooks/useAchievements';

interface AchievementSheetProps {
  visible: boolean;
  options: AchievementOption[];
  onSelect: (option: AchievementOption) => void;
  onClose: () => void;
}

export function AchievementSheet({ options, onSelect, ...sheetProps }: AchievementSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('community.compose.achievementTitle')} {...sheetProps}>
      {options.length === 0 && (
        <EmptyState
          icon={Trophy}
          title={t('community.compose.noAchievements')}
          message={t('community.compose.noAchievementsMessage')}
        />
      )}
      <View>
        {options.map((option, index) => (
          <AchievementRow
            key={option.refId}
            option={option}
            divider={index < options.length - 1}
            onPress={() => onSelect(option)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
