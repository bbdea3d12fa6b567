import { createSelector } from '@reduxjs/toolkit';

import { api, type MemberProfile, type ProfilePatch } from '@/api/generated';
import { listChangedProfileTags } from '@/api/profile';
import { i18next } from '@/locales';
import type { Member } from '@/session/Member';
import type { AppState } from '@/store/createStore';
import { selectStoredValue, type StoredValue } from '@/store/StoredValues';
import { type LocalDate, toLocalDate } from '@/utils/dates';
import { previewTargets } from '@/utils/targets';

import type { JobType } from '../JobType';
import type { SyncArea } from '../SyncArea';

/** The date from which a queued calorie or water target applies on this phone. */
const targetChangeDate: StoredValue<LocalDate | null> = { name: 'targetChangeDate', defaultValue: null };

const isTargetChange = (change: ProfilePatch): boolean =>
  'kcalOverride' in change || 'waterTargetMl' in change;

const profileJob: JobType<ProfilePatch> = {
  kind: 'profile',
  async send(change, { http, queryCache, store }) {
    const { data: profile } = await http.patch<MemberProfile>('/me/profile', change);
    store.dispatch(api.util.updateQueryData('getProfile', undefined, () => profile));
    // The job is removed next, so the profile that replaces it must be on disk first.
    await queryCache.save();
    store.dispatch(api.util.invalidateTags(listChangedProfileTags(change)));
  },
  describe: () => i18next.t('sync.profileChange'),
};

export const profileArea: SyncArea = { jobTypes: [profileJob] };

/** Applies `change` on this phone at once, and sends it when the server can be reached. */
export async function queueProfileChange(member: Member, change: ProfilePatch): Promise<void> {
  if (isTargetChange(change))
    await member.values.set(targetChangeDate, toLocalDate(member.services.clock.now()));
  // One job per field, so that a later change of a field replaces an earlier one that is still queued.
  for (const [field, value] of Object.entries(change)) {
    await member.jobs.enqueue(profileJob, `profile/${field}`, { [field]: value });
  }
}

const selectProfileQuery = api.endpoints.getProfile.select();

/** Returns the last profile from the server with the queued changes applied. */
export const selectProfile = createSelector(
  [
    (state: AppState) => selectProfileQuery(state as never).data,
    (state: AppState) => state.outbox.jobs,
    (state: AppState) => selectStoredValue(state, targetChangeDate),
  ],
  (profile, jobs, changeDate): MemberProfile | undefined => {
    const changes = jobs
      .filter((job) => job.kind === profileJob.kind && !job.rejection)
      .map((job) => job.payload as ProfilePatch);
    if (!profile || changes.length === 0) return profile;
    const changedProfile: MemberProfile = Object.assign({}, profile, ...changes);
    return changeDate && changes.some(isTargetChange)
      ? previewTargets(changedProfile, changeDate)
      : changedProfile;
  },
);
