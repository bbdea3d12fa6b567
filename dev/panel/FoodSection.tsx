import type { ReactNode } from 'react';

import type { DevContext } from '../DevContext';

export function FoodSection(_props: { context: DevContext }): ReactNode {
  return null;
}
