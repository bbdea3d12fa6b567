import type { SocialSignIn } from '@/services/SocialSignIn';

import type { DevContext } from '../DevContext';

export function createSocialSignInStandIn(_context: DevContext): SocialSignIn {
  return {};
}
