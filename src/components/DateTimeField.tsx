import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import type { DateTimeInputProps } from '@/services/DateTimeInput';
import { useServices } from '@/services/ServicesContext';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface DateTimeFieldProps extends Omit<DateTimeInputProps, 'mode'> {
  error?: string | null;
}

/** A date and a time of day. `minimumDate` and `maximumDate` limit only the day: validate the instant. */
export function DateTimeField({
  label,
  error,
  minimumDate,
  maximumDate,
  ...inputProps
}: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="smallStrong" color="body">
        {label}
      </AppText>
      <View style={styles.inputs}>
        <DateTimeInput
          mode="date"
          label={t('community.time.dateOf', { label })}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          {...inputProps}
        />
        <DateTimeInput mode="time" label={t('community.time.timeOf', { label })} {...inputProps} />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
