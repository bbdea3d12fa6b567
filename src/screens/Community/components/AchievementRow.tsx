import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ComponentProps, ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { colors } from '@/constants/colors';
import { useToday } from '@/hooks/useClock';
import { useProfile } from '@/hooks/useProfile';
import { describeAchievement } from '@/utils/community/achievements';
import { formatDayLabel } from '@/utils/dates';

import { ACHIEVEMENT_STYLES } from './AchievementTile';
import type { AchievementOption } from '../hooks/useAchievements';

interface AchievementRowProps extends Pick<ComponentProps<typeof ListRow>, 'divider' | 'onPress'> {
  option: AchievementOption;
}

/** An achievement that she can attach to her post. */
export function AchievementRow({ option, ...rowProps }: AchievementRowProps): ReactNode {
  const today = useToday();
  const { title, details } = describeAchievement(option.preview, useProfile().unitSystem);
  return (
    <ListRow
      {...ACHIEVEMENT_STYLES[option.preview.type]}
      title={title}
      subtitle={`${formatDayLabel(option.date, today)} · ${details}`}
      trailing={<CirclePlus size={22} color={colors.primary} />}
      {...rowProps}
    />
  );
}
