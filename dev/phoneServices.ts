import { createNativeServices } from '@/services/native/createNativeServices';
import type { Services } from '@/services/Services';

import type { DevContext } from './DevContext';
import { createBillingStandIn } from './standIns/billing';
import { createSocialSignInStandIn } from './standIns/socialSignIn';

/** Uses the phone's real services, except those that need a store or provider credentials. */
export function createServices(apiUrl: string, context: DevContext): Services {
  const services = createNativeServices(apiUrl);
  const hasSocialCredentials = Boolean(process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID);
  return {
    ...services,
    billing: createBillingStandIn(context),
    clock: context.clock,
    socialSignIn: hasSocialCredentials ? services.socialSignIn : createSocialSignInStandIn(context),
  };
}
