import type { ComponentType } from 'react';

export interface DateTimeInputProps {
  /** The part of `value` that this input changes. The other part is kept. */
  mode: 'date' | 'time';
  label: string;
  value: Date;
  onChange: (value: Date) => void;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The platform's own picker, as an inline control. */
export type DateTimeInput = ComponentType<DateTimeInputProps>;
