import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { useToday } from '@/hooks/useClock';
import { useProfile } from '@/hooks/useProfile';
import { describeAchievement } from '@/utils/community/achievements';
import { formatDayLabel } from '@/utils/dates';

import { ACHIEVEMENT_STYLES } from '../components/AchievementTile';
import type { AchievementOption } from '../hooks/useAchievements';

const MAX_OPTION_COUNT = 20;

interface AchievementSheetProps {
  visible: boolean;
  options: AchievementOption[];
  onSelect: (option: AchievementOption) => void;
  onClose: () => void;
}

export function AchievementSheet({ options, onSelect, ...sheetProps }: AchievementSheetProps): ReactNode {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const today = useToday();
  const latestWeight = options.find(({ preview }) => preview.type === 'weight');
  const shownOptions = options
    .filter((option) => option.preview.type !== 'weight' || option === latestWeight)
    .slice(0, MAX_OPTION_COUNT);

  return (
    <BottomSheet title={t('community.compose.achievementTitle')} {...sheetProps}>
      {shownOptions.length === 0 && (
        <EmptyState
          icon={Trophy}
          title={t('community.compose.noAchievements')}
          message={t('community.compose.noAchievementsMessage')}
        />
      )}
      <View>
        {shownOptions.map((option, index) => {
          const { title, details } = describeAchievement(option.preview, unitSystem);
          return (
            <ListRow
              key={option.refId}
              {...ACHIEVEMENT_STYLES[option.preview.type]}
              title={title}
              subtitle={`${formatDayLabel(option.date, today)} · ${details}`}
              divider={index < shownOptions.length - 1}
              chevron
              onPress={() => onSelect(option)}
            />
          );
        })}
      </View>
    </BottomSheet>
  );
}
