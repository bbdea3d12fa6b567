import type { ComponentType } from 'react';

import type { Provider, SocialSignIn as SocialCredential } from '@/api/generated';

export interface SocialButtonProps {
  provider: Provider;
  onPress: () => void;
}

export interface SocialSignIn {
  /** The providers that this platform supports and this build is configured for. */
  providers: Provider[];
  /** The provider's own button, 48 points high and as wide as its parent. */
  Button: ComponentType<SocialButtonProps>;
  /** Shows the provider's sheet. Resolves to the body of `POST /auth/social`, or null when she cancels. */
  requestCredential(provider: Provider): Promise<SocialCredential | null>;
}
