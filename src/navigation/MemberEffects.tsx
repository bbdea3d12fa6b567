import { useBillingEffects } from '@/screens/Billing/hooks/useBillingEffects';
import { useCommunityEffects } from '@/screens/Community/hooks/useCommunityEffects';
import { useLibraryEffects } from '@/screens/Library/hooks/useLibraryEffects';
import { useTrackerEffects } from '@/screens/Trackers/hooks/useTrackerEffects';
import { useWalkEffects } from '@/screens/Walk/hooks/useWalkEffects';
import { useMidnightRefresh } from '@/session/useMidnightRefresh';
import { useTimeZoneSync } from '@/session/useTimeZoneSync';

/** Runs each area's subscriptions for as long as an onboarded member is signed in. */
export function MemberEffects(): null {
  useTimeZoneSync();
  useMidnightRefresh();
  useBillingEffects();
  useCommunityEffects();
  useLibraryEffects();
  useTrackerEffects();
  useWalkEffects();
  return null;
}
