import { shallowEqual } from 'react-redux';
import { auditTime, distinctUntilChanged, map, Observable, Subscription } from 'rxjs';

import type { Member } from '@/session/Member';
import type { AppState } from '@/store/createStore';
import { selectStoredValue } from '@/store/StoredValues';
import { workoutProgress } from '@/store/workoutProgress';
import { selectProfile } from '@/sync/areas/profile';
import { fastRecords, waterRecords } from '@/sync/areas/trackers';

import { completeElapsedFasts } from './fasts';
import { exportPendingSamples, exportRecentSamples, trackHealthEdit } from './healthExport';
import { refreshReminders } from './reminders';
import { getStepCounter } from './StepCounter';

const CHANGE_DELAY_MS = 100;

/** Runs `tasks` side by side. A failure is reported, and does not stop the others. */
async function runTasks({ services }: Member, ...tasks: Promise<unknown>[]): Promise<void> {
  await Promise.all(tasks.map((task) => task.catch(services.crashReporter.reportError)));
}

/** Catches up after a time without changes. Resolves to whether the server was reached; never rejects. */
export async function refreshTrackers(member: Member): Promise<boolean> {
  // Local work comes first, because the system can end a background task during a slow request.
  await runTasks(
    member,
    refreshReminders(member.services),
    getStepCounter(member).refresh(),
    exportRecentSamples(member),
  );
  if (!(await member.outbox.flush())) return false;
  await runTasks(
    member,
    completeElapsedFasts(member),
    refreshReminders(member.services),
    exportRecentSamples(member),
  );
  return true;
}

function observeChanges(
  { store }: Member,
  selectInputs: (state: AppState) => unknown[],
): Observable<unknown> {
  return new Observable<void>((subscriber) => store.subscribe(() => subscriber.next())).pipe(
    map(() => selectInputs(store.getState())),
    distinctUntilChanged(shallowEqual),
    auditTime(CHANGE_DELAY_MS),
  );
}

/** Keeps the reminders and the health store in step with her records and her profile. */
export function watchTrackers(member: Member): Subscription {
  const reminderChanges$ = observeChanges(member, (state) => [
    selectProfile(state),
    state.records.partitions[waterRecords.name],
    state.records.partitions[fastRecords.name],
  ]);
  const exportChanges$ = observeChanges(member, (state) => [
    selectProfile(state)?.healthSync,
    selectStoredValue(state, workoutProgress).length,
  ]);

  const subscription = new Subscription();
  subscription.add(reminderChanges$.subscribe(() => runTasks(member, refreshReminders(member.services))));
  subscription.add(exportChanges$.subscribe(() => runTasks(member, exportPendingSamples(member))));
  subscription.add(
    member.records.edited$.subscribe((edit) =>
      runTasks(member, trackHealthEdit(member, edit), exportPendingSamples(member)),
    ),
  );
  return subscription;
}
