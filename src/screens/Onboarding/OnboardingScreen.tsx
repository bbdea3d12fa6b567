import type { ReactNode } from 'react';

export function OnboardingScreen(_props: { onFinish: () => void }): ReactNode {
  return null;
}
