import { concatMap, filter } from 'rxjs';

import type { Services } from '@/services/Services';
import { getSessionManager } from '@/session/SessionManager';
import type { LocationFix } from '@/utils/geo/types';
import { getWalkRecorder } from '@/walks/WalkRecorder';

/** Feeds location fixes to the signed-in member's recorder, with or without a screen. */
export function registerWalkTask(services: Services): void {
  const { locationTracker, crashReporter } = services;
  const sessions = getSessionManager(services);

  async function recordFixes(fixes: LocationFix[]): Promise<void> {
    const member = await sessions.restore();
    await (member ? getWalkRecorder(member).recordFixes(fixes) : locationTracker.stopTracking());
  }

  locationTracker.fixBatches$
    .pipe(
      concatMap(({ fixes, acknowledge }) =>
        recordFixes(fixes).catch(crashReporter.reportError).finally(acknowledge),
      ),
    )
    .subscribe();

  // Not an effect's cleanup: Android also unmounts the screens when she swipes the app away mid-walk.
  sessions.state$
    .pipe(filter(({ status }) => status === 'signedOut'))
    .subscribe(() => void locationTracker.stopTracking().catch(crashReporter.reportError));
}
