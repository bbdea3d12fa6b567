import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PointsLedgerEntry } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { useRecords } from '@/hooks/useRecords';
import { workoutRecords } from '@/sync/areas/workouts';
import { formatDayLabel, type LocalDate } from '@/utils/dates';

import { getLedgerDate } from '../ledgerDate';
import { REASON_APPEARANCE } from '../ledgerReasons';
import { PointsDelta } from './PointsDelta';

interface LedgerRowProps {
  entry: PointsLedgerEntry;
  today: LocalDate;
}

export function LedgerRow({ entry, today }: LedgerRowProps): ReactNode {
  const { t } = useTranslation();
  const date = getLedgerDate(entry);
  const workouts = useRecords(workoutRecords, { from: date, to: date }).records;
  const workoutTitle = workouts.find(({ videoId }) => videoId === entry.refId)?.title;
  return (
    <ListRow
      {...REASON_APPEARANCE[entry.reason]}
      title={workoutTitle || t(`billing.history.reasons.${entry.reason}`)}
      subtitle={formatDayLabel(date, today)}
      trailing={<PointsDelta delta={entry.delta} />}
    />
  );
}
