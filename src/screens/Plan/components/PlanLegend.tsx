import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';

import { getDayStatus } from '../dayStatus';
import { DAY_APPEARANCES } from './DayTile';
import type { MemberPlanDay } from '../hooks/usePlan';

const LEGEND_STATUSES = ['rest', 'recovery', 'skipped'] as const;

/** Names the marks that `days` use, in the space after day 30. */
export function PlanLegend({ days }: { days: MemberPlanDay[] }): ReactNode {
  const { t } = useTranslation();
  const shownStatuses = days.map(getDayStatus);
  return (
    <View style={styles.legend} aria-hidden>
      {LEGEND_STATUSES.filter((status) => shownStatuses.includes(status)).map((status) => {
        const { icon: Icon, foreground } = DAY_APPEARANCES[status];
        return (
          <View key={status} style={styles.item}>
            {Icon && <Icon size={13} color={colors[foreground]} />}
            <AppText variant="caption" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
              {t(`plan.legend.${status}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingRight: 5,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
