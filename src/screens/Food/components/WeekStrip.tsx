import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { formatLocalDate, type LocalDate } from '@/utils/dates';

interface WeekStripProps {
  dates: LocalDate[];
  selectedDate: LocalDate;
  loggedDates: Set<LocalDate>;
  onSelect: (date: LocalDate) => void;
}

export function WeekStrip({ dates, selectedDate, loggedDates, onSelect }: WeekStripProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('food.diary.day')} style={styles.strip}>
      {dates.map((date) => {
        const isSelected = date === selectedDate;
        const dotColor = isSelected ? colors.onPrimary : colors.primary;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatLocalDate(date, 'EEEE d MMMM')}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <AppText
              variant="caption"
              color={isSelected ? 'onPrimary' : 'secondary'}
              maxFontSizeMultiplier={1.5}
            >
              {formatLocalDate(date, 'EEEEE')}
            </AppText>
            <AppText variant="button" color={isSelected ? 'onPrimary' : 'body'} maxFontSizeMultiplier={1.5}>
              {formatLocalDate(date, 'd')}
            </AppText>
            <View style={[styles.dot, loggedDates.has(date) && { backgroundColor: dotColor }]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2 },
  day: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: spacing.xs, borderRadius: radii.card },
  selectedDay: { backgroundColor: colors.primary },
  dot: { width: 4, height: 4, marginTop: 1, borderRadius: radii.full },
});
