import type { Services } from '@/services/Services';
import { getSessionManager } from '@/session/SessionManager';
import { refreshTrackers, watchTrackers } from '@/trackers/refreshTrackers';
import { refreshReminders } from '@/trackers/reminders';

/** Syncs the signed-in member's records, reminders and health store, with or without a screen. */
export function registerSyncTask(services: Services): void {
  const { backgroundScheduler, crashReporter } = services;
  const sessions = getSessionManager(services);

  backgroundScheduler.defineTask(async () => {
    try {
      const member = await sessions.restore();
      return member ? await refreshTrackers(member) : true;
    } catch (error) {
      // iOS refuses keychain reads until the first unlock after a restart. The next run reads it again.
      crashReporter.reportError(error);
      return false;
    }
  });

  // Not an effect's cleanup: Android also unmounts the screens when she swipes the app away.
  sessions.state$.subscribe((state) => {
    if (state.status === 'signedIn') {
      backgroundScheduler.enable().catch(crashReporter.reportError);
      state.member.subscriptions.add(watchTrackers(state.member));
    } else if (state.status === 'signedOut') {
      Promise.all([backgroundScheduler.disable(), refreshReminders(services)]).catch(
        crashReporter.reportError,
      );
    }
  });
}
