import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { NumberField } from '@/components/NumberField';
import { spacing } from '@/constants/layout';
import { type Amount, changeGramsText, isAmountValid, MAX_GRAMS } from '@/utils/food/amount';
import { formatNumber } from '@/utils/numbers';

const INPUT_WIDTH = 96;

interface WeightFieldProps {
  amount: Amount;
  onChange: (amount: Amount) => void;
}

/** Grams, typed or stepped. Renders nothing for an item that has no weight. */
export function WeightField({ amount, onChange }: WeightFieldProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { grams } = amount.item;
  if (!grams) return null;

  const label = t('food.amount.weight');
  const stepGrams = grams < 50 ? 5 : 10;
  const roundedGrams = Math.round(grams);
  const changeText = (text: string): void => onChange(changeGramsText(amount, text));

  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong">{label}</AppText>
      <View style={styles.controls}>
        <IconButton
          icon={Minus}
          label={t('common.decrease', { label })}
          variant="outline"
          size={40}
          disabled={roundedGrams <= stepGrams}
          onPress={() => changeText(String(roundedGrams - stepGrams))}
        />
        <NumberField
          label={t('food.amount.weightInGrams')}
          hideLabel
          decimal
          selectTextOnFocus
          unit={t('food.gramUnit')}
          value={amount.gramsText}
          onChangeText={changeText}
          containerStyle={{ width: INPUT_WIDTH * fontScale }}
        />
        <IconButton
          icon={Plus}
          label={t('common.increase', { label })}
          variant="outline"
          size={40}
          disabled={roundedGrams + stepGrams > MAX_GRAMS}
          onPress={() => changeText(String(roundedGrams + stepGrams))}
        />
      </View>
      {!isAmountValid(amount) && (
        <AppText role="alert" variant="small" color="destructiveText" style={styles.error}>
          {t('food.amount.weightError', { maximum: formatNumber(MAX_GRAMS) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  error: { width: '100%', marginTop: spacing.xs },
});
