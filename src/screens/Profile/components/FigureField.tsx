import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NumberField } from '@/components/NumberField';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';

import type { AnswerForm } from '../useAnswerForm';

interface FigureFieldProps extends Omit<ComponentProps<typeof NumberField>, 'value'> {
  form: AnswerForm;
  name: 'birthYear' | 'height' | 'heightInches' | 'weight' | 'targetWeight' | 'kcalOverride';
}

/** A large number input, bound to one field of the draft. */
export function FigureField({ form, name, ...fieldProps }: FigureFieldProps): ReactNode {
  return (
    <NumberField
      value={form.draft[name]}
      onChangeText={(text) => form.updateDraft({ [name]: text })}
      onSubmitEditing={form.submit}
      placeholder="0"
      selectTextOnFocus
      maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      style={styles.figure}
      testID={`${name}-input`}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  figure: { minHeight: 68, fontSize: 36, fontWeight: '700', textAlign: 'center' },
});
