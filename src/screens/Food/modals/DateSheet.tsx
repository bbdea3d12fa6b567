import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { useServices } from '@/services/ServicesContext';
import { type LocalDate, parseLocalDate, toLocalDate } from '@/utils/dates';

// The server stores no earlier date.
const EARLIEST_DATE = '2000-01-01';

interface DateSheetProps {
  initialDate: LocalDate;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

export function DateSheet({ initialDate, onSelect, onClose }: DateSheetProps): ReactNode {
  const { t } = useTranslation();
  const { clock, DateTimeInput } = useServices();
  const [value, setValue] = useState(() => parseLocalDate(initialDate));

  function selectDate(): void {
    onSelect(toLocalDate(value));
    onClose();
  }

  return (
    <BottomSheet
      visible
      title={t('food.diary.chooseDate')}
      onClose={onClose}
      footer={<Button label={t('food.diary.showDay')} onPress={selectDate} />}
    >
      <DateTimeInput
        mode="date"
        label={t('food.diary.day')}
        value={value}
        minimumDate={parseLocalDate(EARLIEST_DATE)}
        maximumDate={clock.now()}
        onChange={setValue}
      />
    </BottomSheet>
  );
}
