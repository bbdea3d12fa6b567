import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends Omit<TextFieldProps, 'suffix'> {
  unit?: string;
  decimal?: boolean;
}

/** Holds the text as typed. Read it with `parseDecimal` or `parseWholeNumber`. */
export function NumberField({ unit, decimal = false, ...fieldProps }: NumberFieldProps) {
  return (
    <TextField
      inputMode={decimal ? 'decimal' : 'numeric'}
      // iOS number pads have no return key. With this hint, iOS adds a Done button above them.
      enterKeyHint="done"
      autoCorrect={false}
      suffix={unit}
      {...fieldProps}
    />
  );
}
