import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PointsLedgerEntry } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { formatDayLabel, type LocalDate, toLocalDate } from '@/utils/dates';

import { REASON_APPEARANCE } from '../ledgerReasons';
import { PointsDelta } from './PointsDelta';

interface LedgerRowProps {
  entry: PointsLedgerEntry;
  today: LocalDate;
}

export function LedgerRow({ entry, today }: LedgerRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      {...REASON_APPEARANCE[entry.reason]}
      title={t(`billing.history.reasons.${entry.reason}`)}
      subtitle={formatDayLabel(entry.date ?? toLocalDate(new Date(entry.createdAt)), today)}
      trailing={<PointsDelta delta={entry.delta} />}
    />
  );
}
