import { createSelector } from '@reduxjs/toolkit';

import { api, type MemberProfile, type ProfilePatch } from '@/api/generated';
import { listChangedProfileTags } from '@/api/profile';
import { i18next } from '@/locales';
import type { Member } from '@/session/Member';
import type { AppState } from '@/store/createStore';

import type { JobType } from '../JobType';
import type { SyncArea } from '../SyncArea';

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
  // One job per field, so that a later change of a field replaces an earlier one that is still queued.
  for (const [field, value] of Object.entries(change)) {
    await member.jobs.enqueue(profileJob, `profile/${field}`, { [field]: value });
  }
}

const selectProfileQuery = api.endpoints.getProfile.select();

/** Returns the last profile from the server with the queued changes applied. */
export const selectProfile = createSelector(
  [(state: AppState) => selectProfileQuery(state as never).data, (state: AppState) => state.outbox.jobs],
  (profile, jobs): MemberProfile | undefined => {
    const changes = jobs
      .filter((job) => job.kind === profileJob.kind && !job.rejection)
      .map((job) => job.payload);
    return profile && changes.length > 0 ? Object.assign({}, profile, ...changes) : profile;
  },
);
