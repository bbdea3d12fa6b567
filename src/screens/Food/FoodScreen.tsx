import Camera from 'lucide-react-native/icons/camera';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FoodRecord } from '@/api/generated';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SkeletonList } from '@/components/SkeletonList';
import { spacing } from '@/constants/layout';
import { useToday } from '@/hooks/useClock';
import { useProfile } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { useRefresh } from '@/hooks/useRefresh';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { SyncNotice } from '@/screens/Status/SyncNotice';
import { useServices } from '@/services/ServicesContext';
import { foodRecords } from '@/sync/areas/food';
import { mealPhotos } from '@/sync/mealPhotos';
import { addLocalDays, formatDayLabel, listLocalDates } from '@/utils/dates';
import { type DiarySlot, getDayKcal, getDefaultMeal, getWeekRange, MEALS } from '@/utils/food/diary';

import { DaySummaryCard } from './components/DaySummaryCard';
import { MealCard } from './components/MealCard';
import { WeekChartCard } from './components/WeekChartCard';
import { WeekNavigator } from './components/WeekNavigator';
import { WeekStrip } from './components/WeekStrip';
import { useSelectedDate } from './hooks/useSelectedDate';
import { EntrySheet } from './modals/EntrySheet';

export function FoodScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { clock } = useServices();
  const { isRefreshing, refresh } = useRefresh();
  const profile = useProfile();
  const today = useToday();
  const [date, selectDate] = useSelectedDate(today);
  const [editedEntry, setEditedEntry] = useState<FoodRecord | null>(null);
  const [photos] = useStoredValue(mealPhotos);

  const week = getWeekRange(date, today);
  // The day before the week is loaded too, so that its meals can be repeated.
  const { records: entries, isLoading } = useRecords(foodRecords, {
    ...week,
    from: addLocalDays(week.from, -1),
  });
  const days = listLocalDates(week).map((weekDate) => getDayKcal(entries, profile, weekDate));
  const dayPhotos = photos.filter((photo) => photo.date === date);
  const isDayEmpty = !isLoading && dayPhotos.length === 0 && !entries.some((entry) => entry.date === date);
  const otherDayPhoto = photos.find((photo) => photo.date !== date);
  const getCurrentSlot = (): DiarySlot => ({ date, meal: getDefaultMeal(clock.now()) });

  const recipesButton = (
    <Button
      label={t('food.diary.recipes')}
      icon={ChefHat}
      variant="tonal"
      size="small"
      onPress={() => navigation.navigate('Recipes', { date })}
    />
  );

  return (
    <Screen
      header={<ScreenTitle title={t('food.title')} action={recipesButton} />}
      refreshing={isRefreshing}
      onRefresh={refresh}
    >
      <SyncNotice />
      <WeekNavigator selectedDate={date} today={today} onSelect={selectDate} />
      <WeekStrip days={days} selectedDate={date} onSelect={selectDate} />
      {otherDayPhoto && (
        <Notice
          icon={Camera}
          message={t('food.photo.otherDay', { day: formatDayLabel(otherDayPhoto.date, today) })}
          actionLabel={t('food.photo.review')}
          onAction={() => navigation.navigate('Review', { photoId: otherDayPhoto.id })}
        />
      )}
      <DaySummaryCard date={date} isEmpty={isDayEmpty} />
      <View style={styles.actions}>
        <Button
          label={t('food.diary.snapMeal')}
          icon={Camera}
          style={styles.mainAction}
          onPress={() => navigation.navigate('Camera', { slot: getCurrentSlot() })}
        />
        <Button
          label={t('common.search')}
          icon={Search}
          variant="tonal"
          style={styles.otherAction}
          onPress={() => navigation.navigate('AddFood', { ...getCurrentSlot(), focusSearch: true })}
        />
      </View>
      {isLoading ? (
        <SkeletonList itemHeight={58} />
      ) : (
        <>
          {MEALS.map((meal) => (
            <MealCard
              key={meal}
              slot={{ date, meal }}
              nearbyEntries={entries}
              photos={dayPhotos.filter((photo) => photo.meal === meal)}
              onEdit={setEditedEntry}
            />
          ))}
          <WeekChartCard days={days} selectedDate={date} today={today} />
        </>
      )}
      {editedEntry && <EntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mainAction: { flexGrow: 3 },
  otherAction: { flexGrow: 1 },
});
