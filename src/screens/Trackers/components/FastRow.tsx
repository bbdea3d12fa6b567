import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { useUndoableRemove } from '@/hooks/useUndoableRemove';
import { fastRecords } from '@/sync/areas/trackers';
import { formatDayLabel, formatTime, type LocalDate } from '@/utils/dates';
import type { Fast } from '@/utils/trackers/fasting';

import { DeleteButton } from './DeleteButton';
import { formatDuration } from '../format';

export function FastRow({ fast, today }: { fast: Fast; today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const removeFast = useUndoableRemove(fastRecords);
  const day = `${formatDayLabel(fast.record.date, today)}, ${formatTime(fast.startAt)}`;
  return (
    <ListRow
      title={formatDuration(fast.elapsedSec)}
      subtitle={day}
      trailing={
        <View>
          <Badge
            tone={fast.state === 'completed' ? 'success' : 'neutral'}
            label={t(`trackers.fasting.states.${fast.state}`)}
          />
        </View>
      }
      action={
        <DeleteButton
          name={t('trackers.fasting.entry', { day })}
          onPress={() => removeFast(fast.record, t('trackers.fasting.removed'))}
        />
      }
    />
  );
}

export function NoFasts(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Timer}
      tone="fasting"
      title={t('trackers.fasting.emptyTitle')}
      message={t('trackers.fasting.emptyMessage')}
    />
  );
}
