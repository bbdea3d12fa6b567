import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useUndoableRemove } from '@/hooks/useUndoableRemove';
import { fastRecords } from '@/sync/areas/trackers';
import { formatDayLabel, formatTime, type LocalDate } from '@/utils/dates';
import type { Fast } from '@/utils/trackers/fasting';

import { DeleteButton } from './DeleteButton';
import { formatDuration } from '../format';

export function FastRow({ fast, today }: { fast: Fast; today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const removeFast = useUndoableRemove(fastRecords);
  const isTextLarge = useIsTextLarge();
  const stateLabel = t(`trackers.fasting.states.${fast.state}`);
  const day = `${formatDayLabel(fast.record.date, today)}, ${formatTime(fast.startAt)}`;
  return (
    <ListRow
      title={formatDuration(fast.elapsedSec)}
      subtitle={day}
      eyebrow={isTextLarge ? stateLabel : undefined}
      trailing={
        !isTextLarge && <Badge tone={fast.state === 'completed' ? 'success' : 'neutral'} label={stateLabel} />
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
