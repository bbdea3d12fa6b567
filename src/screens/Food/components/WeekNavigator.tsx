import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { addLocalDays, formatDayLabel, type LocalDate } from '@/utils/dates';

import { DateSheet } from '../modals/DateSheet';

interface WeekNavigatorProps {
  selectedDate: LocalDate;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function WeekNavigator({ selectedDate, today, onSelect }: WeekNavigatorProps): ReactNode {
  const { t } = useTranslation();
  const [isChoosingDate, setIsChoosingDate] = useState(false);

  return (
    <View style={styles.row}>
      <AppText
        variant="section"
        role="heading"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.label}
      >
        {formatDayLabel(selectedDate, today)}
      </AppText>
      {selectedDate !== today && (
        <Button
          label={t('food.diary.backToToday')}
          variant="ghost"
          size="small"
          onPress={() => onSelect(today)}
        />
      )}
      <IconButton
        icon={CalendarDays}
        label={t('food.diary.chooseDate')}
        size={36}
        onPress={() => setIsChoosingDate(true)}
      />
      <IconButton
        icon={ChevronLeft}
        label={t('food.diary.previousWeek')}
        size={36}
        onPress={() => onSelect(addLocalDays(selectedDate, -7))}
      />
      <IconButton
        icon={ChevronRight}
        label={t('food.diary.nextWeek')}
        size={36}
        disabled={selectedDate === today}
        onPress={() => onSelect(addLocalDays(selectedDate, 7))}
      />
      {isChoosingDate && (
        <DateSheet initialDate={selectedDate} onSelect={onSelect} onClose={() => setIsChoosingDate(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.xs, marginBottom: -spacing.md },
  label: { flex: 1 },
});
