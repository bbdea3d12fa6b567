import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { spacing } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/types';
import { foodRecords } from '@/sync/areas/food';
import { formatDayLabel } from '@/utils/dates';
import { listSlotEntries } from '@/utils/food/diary';
import { formatKcal, sumNutrients } from '@/utils/food/foodItem';

import { FoodPicker } from './components/FoodPicker';
import { MealMenu } from './components/MealMenu';
import { useLogFood } from './hooks/useLogFood';

/** Logs each picked food at once and stays open, so that a meal of several foods takes one tap each. */
export function AddFoodScreen({ route, navigation }: ScreenProps<'AddFood'>): ReactNode {
  const { t } = useTranslation();
  const { date, focusSearch } = route.params;
  const today = useToday();
  const logFood = useLogFood();
  const [meal, setMeal] = useState(route.params.meal);
  const slot = { date, meal };
  const entries = listSlotEntries(useRecords(foodRecords, { from: date, to: date }).records, slot);

  const header = (
    <ScreenHeader action={<MealMenu meal={meal} onChange={setMeal} />}>
      <AppText variant="section" role="heading" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {t('food.picker.title')}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {formatDayLabel(date, today)}
      </AppText>
    </ScreenHeader>
  );

  const footer = entries.length > 0 && (
    <View style={styles.footer}>
      <View accessible style={styles.mealTotal}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {formatKcal(sumNutrients(entries).kcal)}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {t('food.picker.inMeal', { count: entries.length, meal: t(`food.mealNames.${meal}`) })}
        </AppText>
      </View>
      <Button label={t('common.done')} style={styles.doneButton} onPress={() => navigation.goBack()} />
    </View>
  );

  return (
    <Screen header={header} footer={footer} scroll={false} padded={false} background="card">
      <FoodPicker
        slot={slot}
        submitLabel={t('food.addTo', { meal: t(`food.mealNames.${meal}`) })}
        focusSearch={focusSearch}
        onPick={(item) => logFood([item], slot)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mealTotal: { flex: 1 },
  doneButton: { paddingHorizontal: spacing.xxl },
});
