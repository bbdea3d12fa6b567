import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PointsLedgerEntry } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { useRecords } from '@/hooks/useRecords';
import { workoutRecords } from '@/sync/areas/workouts';
import { formatDayLabel, type LocalDate, toLocalDate } from '@/utils/dates';

import { REASON_APPEARANCE } from '../ledgerReasons';
import { PointsDelta } from './PointsDelta';

interface LedgerRowProps {
  entry: PointsLedgerEntry;
  today: LocalDate;
}

export function LedgerRow({ entry, today }: LedgerRowProps): ReactNode {
  const { t } = useTranslation();
  const date = entry.date ?? toLocalDate(new Date(entry.createdAt));
  const workouts = useRecords(workoutRecords, { from: date, to: date }).records;
  const workoutTitle = workouts.find(({ videoId }) => videoId === entry.refId)?.title;
  return (
    <ListRow
      {...REASON_APPEARANCE[entry.reason]}
      title={t(`billing.history.reasons.${entry.reason}`)}
      subtitle={[formatDayLabel(date, today), workoutTitle].filter(Boolean).join(' · ')}
      trailing={<PointsDelta delta={entry.delta} />}
    />
  );
}
