import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { colors } from '@/constants/colors';
import { formatTime } from '@/utils/dates';

import type { DateTimeInputProps } from '../DateTimeInput';

export function NativeDateTimeInput({ label, onChange, ...options }: DateTimeInputProps): ReactNode {
  const onValueChange = (_event: unknown, value: Date): void => onChange(value);

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...options}
        display="compact"
        themeVariant="light"
        accentColor={colors.primary}
        accessibilityLabel={label}
        onValueChange={onValueChange}
      />
    );
  }

  // Android has no inline picker, only dialogs.
  const text = options.mode === 'date' ? format(options.value, 'EEE d MMM yyyy') : formatTime(options.value);
  return (
    <Button
      label={text}
      aria-label={`${label}, ${text}`}
      variant="secondary"
      onPress={() => DateTimePickerAndroid.open({ ...options, onValueChange })}
    />
  );
}
