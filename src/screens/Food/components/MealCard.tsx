import Cookie from 'lucide-react-native/icons/cookie';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FoodRecord } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useToday } from '@/hooks/useClock';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { MealPhoto } from '@/sync/mealPhotos';
import { addLocalDays } from '@/utils/dates';
import { type DiarySlot, listSlotEntries } from '@/utils/food/diary';
import { formatKcal, normaliseItem, sumNutrients } from '@/utils/food/foodItem';

import { EntryRow } from './EntryRow';
import { MealPhotoRow } from './MealPhotoRow';
import { useLogFood } from '../hooks/useLogFood';

const MEAL_ICONS = {
  breakfast: { Icon: Sunrise, color: colors.protein },
  lunch: { Icon: Sun, color: colors.carbs },
  dinner: { Icon: Moon, color: colors.fasting },
  snack: { Icon: Cookie, color: colors.fat },
};

interface MealCardProps {
  slot: DiarySlot;
  /** Includes at least the entries of `slot.date` and of the day before. */
  nearbyEntries: FoodRecord[];
  photos: MealPhoto[];
  onEdit: (entry: FoodRecord) => void;
}

export function MealCard({ slot, nearbyEntries, photos, onEdit }: MealCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isToday = slot.date === useToday();
  const logFood = useLogFood();

  const { Icon, color } = MEAL_ICONS[slot.meal];
  const entries = listSlotEntries(nearbyEntries, slot);
  const previousEntries = listSlotEntries(nearbyEntries, { ...slot, date: addLocalDays(slot.date, -1) });
  const canRepeat = entries.length === 0 && previousEntries.length > 0;
  const previousNames = previousEntries.map(({ name }) => name).join(', ');

  return (
    <ListCard testID={`meal-${slot.meal}`}>
      <View style={styles.header}>
        <Icon size={20} color={color} />
        <View style={styles.title}>
          <AppText variant="section" role="heading">
            {t(`food.meals.${slot.meal}`)}
          </AppText>
          {entries.length > 0 && (
            <AppText variant="caption">{formatKcal(sumNutrients(entries).kcal)}</AppText>
          )}
        </View>
        <IconButton
          icon={Plus}
          label={t('food.addTo', { meal: t(`food.mealNames.${slot.meal}`) })}
          variant="tonal"
          size={34}
          onPress={() => navigation.navigate('AddFood', slot)}
        />
      </View>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} onEdit={onEdit} />
      ))}
      {photos.map((photo) => (
        <MealPhotoRow key={photo.id} photo={photo} />
      ))}
      {canRepeat && (
        <ListRow
          title={t(isToday ? 'food.diary.sameAsYesterday' : 'food.diary.sameAsDayBefore')}
          subtitle={`${previousNames} · ${formatKcal(sumNutrients(previousEntries).kcal)}`}
          icon={Repeat}
          tone="primary"
          onPress={() => void logFood(previousEntries.map(normaliseItem), slot)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
    marginRight: -5,
  },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
