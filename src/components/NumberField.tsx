import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends Omit<TextFieldProps, 'suffix'> {
  unit?: string;
  decimal?: boolean;
}

/** Holds the text as typed. Read it with `parseDecimal` or `parseWholeNumber`. */
export function NumberField({ unit, decimal = false, ...fieldProps }: NumberFieldProps): ReactNode {
  return (
    <TextField
      inputMode={decimal ? 'decimal' : 'numeric'}
      autoCorrect={false}
      suffix={unit}
      {...fieldProps}
    />
  );
}
