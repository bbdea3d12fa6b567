import type { ReactNode } from 'react';

import { AppText } from './AppText';

interface FieldErrorProps {
  message?: string | null;
  align?: 'center';
}

export function FieldError({ message, align }: FieldErrorProps): ReactNode {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="small" color="destructiveText" align={align}>
      {message}
    </AppText>
  );
}
