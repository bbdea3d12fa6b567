import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WeightRecord } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { useProfile } from '@/hooks/useProfile';
import { useUndoableRemove } from '@/hooks/useUndoableRemove';
import { weightRecords } from '@/sync/areas/trackers';
import { formatDayLabel, type LocalDate } from '@/utils/dates';
import { formatWeight } from '@/utils/units';

import { DeleteButton } from './DeleteButton';
import { formatWeightChange } from '../format';

interface WeightRowProps {
  entry: WeightRecord;
  /** All of her entries, latest first. */
  entries: WeightRecord[];
  today: LocalDate;
}

export function WeightRow({ entry, entries, today }: WeightRowProps): ReactNode {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const removeWeight = useUndoableRemove(weightRecords);
  const previous = entries[entries.indexOf(entry) + 1];
  const weight = formatWeight(entry.weightKg, unitSystem);
  const day = formatDayLabel(entry.date, today);
  return (
    <ListRow
      title={weight}
      subtitle={day}
      trailing={
        previous && (
          <AppText variant="small">
            {formatWeightChange(entry.weightKg - previous.weightKg, unitSystem)}
          </AppText>
        )
      }
      action={
        <DeleteButton
          name={t('trackers.weight.entry', { weight, day })}
          onPress={() => removeWeight(entry, t('trackers.weight.removed', { weight }))}
        />
      }
    />
  );
}
