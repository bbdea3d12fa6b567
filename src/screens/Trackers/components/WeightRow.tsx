import type { LucideIcon } from 'lucide-react-native';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WeightRecord } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { useProfile } from '@/hooks/useProfile';
import { useUndoableRemove } from '@/hooks/useUndoableRemove';
import { weightRecords } from '@/sync/areas/trackers';
import { formatDayLabel, type LocalDate } from '@/utils/dates';
import { getDisplayWeightChange } from '@/utils/trackers/weight';
import { formatWeight } from '@/utils/units';

import { DeleteButton } from './DeleteButton';
import { formatWeightChange } from '../format';

interface WeightRowProps {
  entry: WeightRecord;
  /** All of her entries, latest first. */
  entries: WeightRecord[];
  today: LocalDate;
}

function getChangeIcon(change: number | null): LucideIcon {
  if (change === null) return Weight;
  if (change === 0) return ArrowRight;
  return change < 0 ? ArrowDownRight : ArrowUpRight;
}

export function WeightRow({ entry, entries, today }: WeightRowProps): ReactNode {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const removeWeight = useUndoableRemove(weightRecords);
  const previous = entries[entries.indexOf(entry) + 1];
  const change = previous ? getDisplayWeightChange(previous.weightKg, entry.weightKg, unitSystem) : null;
  const weight = formatWeight(entry.weightKg, unitSystem);
  const day = formatDayLabel(entry.date, today);
  return (
    <ListRow
      icon={getChangeIcon(change)}
      tone="primary"
      title={weight}
      subtitle={change === null ? day : `${day} · ${formatWeightChange(change, unitSystem)}`}
      action={
        <DeleteButton
          name={t('trackers.weight.entry', { weight, day })}
          onPress={() => removeWeight(entry, t('trackers.weight.removed', { weight }))}
        />
      }
    />
  );
}
