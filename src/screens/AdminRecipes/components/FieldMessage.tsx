import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';

/** The error of a control that is not a text field. */
export function FieldMessage({ message }: { message?: string }): ReactNode {
  if (!message) return null;
  return (
    <AppText role="alert" variant="small" color="destructiveText">
      {message}
    </AppText>
  );
}
