import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressRing } from '@/components/ProgressRing';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { formatLocalDate, type LocalDate } from '@/utils/dates';
import type { DayKcal } from '@/utils/food/diary';

interface WeekStripProps {
  days: DayKcal[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** Seven dates, each in a ring that its calories fill. The week's chart has the same figures. */
export function WeekStrip({ days, selectedDate, onSelect }: WeekStripProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('food.diary.day')} style={styles.strip}>
      {days.map(({ date, value, target }) => {
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatLocalDate(date, 'EEEE d MMMM')}
            onPress={() => onSelect(date)}
            style={styles.day}
          >
            <AppText
              variant="caption"
              color={isSelected ? 'primary' : 'secondary'}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {formatLocalDate(date, 'EEE')}
            </AppText>
            <View aria-hidden>
              <ProgressRing
                size={40}
                strokeWidth={3}
                progress={value / target}
                label={t('food.nutrients.calories')}
              >
                <View style={[styles.date, isSelected && styles.selectedDate]}>
                  <AppText
                    variant="bodyStrong"
                    color={isSelected ? 'onPrimary' : 'body'}
                    maxFontSizeMultiplier={1.2}
                  >
                    {formatLocalDate(date, 'd')}
                  </AppText>
                </View>
              </ProgressRing>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  date: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  selectedDate: { backgroundColor: colors.primary },
});
