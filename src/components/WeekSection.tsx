import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useToday } from '@/hooks/useClock';
import type { LocalDate } from '@/utils/dates';
import { formatWeekLabel } from '@/utils/weeks';

import { AppText } from './AppText';
import { ListCard } from './ListCard';

interface WeekSectionProps {
  monday: LocalDate;
  total?: string;
  children: ReactNode;
}

/** One week of a history: a heading with the week's total, and a card of rows. */
export function WeekSection({ monday, total, children }: WeekSectionProps): ReactNode {
  const today = useToday();
  return (
    <View>
      <View style={styles.header}>
        <AppText variant="section" role="heading">
          {formatWeekLabel(monday, today)}
        </AppText>
        {total ? <AppText variant="small">{total}</AppText> : null}
      </View>
      <ListCard>{children}</ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
