import type { ReactNode } from 'react';

import { AppText } from './AppText';

export function FieldError({ message }: { message?: string | null }): ReactNode {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="small" color="destructiveText">
      {message}
    </AppText>
  );
}
