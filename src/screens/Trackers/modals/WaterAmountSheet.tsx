import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { NumberField } from '@/components/NumberField';
import { parseWithUnit } from '@/utils/parseWithUnit';
import { formatVolume, fromDisplayVolume, getUnitLabels, type UnitSystem } from '@/utils/units';

// The minimum catches litres typed as millilitres. The maximum is the server's.
const MIN_ML = 10;
const MAX_ML = 5000;

interface WaterAmountSheetProps {
  units: UnitSystem;
  onAdd: (ml: number) => Promise<boolean>;
  onClose: () => void;
}

export function WaterAmountSheet({ units, onAdd, onClose }: WaterAmountSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);
  const unit = getUnitLabels(units).volume;

  async function submitAmount(): Promise<void> {
    const ml = fromDisplayVolume(parseWithUnit(text, [unit]) ?? 0, units);
    if (ml < MIN_ML || ml > MAX_ML) {
      setError(
        t('trackers.water.outOfRange', {
          min: formatVolume(MIN_ML, units),
          max: formatVolume(MAX_ML, units),
        }),
      );
      return;
    }
    setIsSaving(true);
    if (await onAdd(ml)) onClose();
    else setError(t('sync.saveFailed'));
    setIsSaving(false);
  }

  return (
    <BottomSheet
      visible
      title={t('trackers.water.otherAmount')}
      isDirty={text !== ''}
      onClose={onClose}
      footer={<Button label={t('trackers.water.addWater')} loading={isSaving} onPress={submitAmount} />}
    >
      <NumberField
        autoFocus
        decimal={units === 'imperial'}
        label={t('trackers.water.amount')}
        unit={unit}
        value={text}
        error={error}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={submitAmount}
      />
    </BottomSheet>
  );
}
