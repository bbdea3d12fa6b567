import type { RouteRecord, WalkRecord } from '@/api/generated';
import { i18next } from '@/locales';
import { formatLocalDate } from '@/utils/dates';

import type { JobType } from '../JobType';
import type { RecordType } from '../RecordType';
import type { SyncArea } from '../SyncArea';
import { uploadMedia } from '../uploadMedia';

/** A walk as lists hold it. */
export type WalkListItem = Omit<WalkRecord, 'track'>;

export interface ShareImageUpload {
  walkId: string;
  path: string;
}

export const walkRecords: RecordType<WalkRecord, 'track'> = {
  name: 'walk',
  partitionBy: 'month',
  fileField: 'track',
  invalidatedTags: ['points'],
  describe: ({ date }) => i18next.t('walks.sync.walk', { date: formatLocalDate(date, 'd MMMM') }),
};

export const routeRecords: RecordType<RouteRecord> = {
  name: 'route',
  partitionBy: 'id',
  describe: ({ name }) => i18next.t('walks.sync.route', { name }),
};

/** Uploads under the walk's id, and links the image afterwards, so that a walk never names missing media. */
export const shareImageJob: JobType<ShareImageUpload> = {
  kind: 'walkShareImage',
  async send({ walkId, path }, member) {
    const walk = await member.records.get(walkRecords, walkId);
    if (walk && !walk.shareMediaId) {
      await uploadMedia(member, { id: walkId, purpose: 'share', path });
      await member.records.update(walkRecords, walkId, { shareMediaId: walkId });
    }
    await member.files.remove(path);
  },
  describe: () => i18next.t('walks.sync.shareImage'),
  discard: ({ path }, member) => member.files.remove(path),
};

export const walksArea: SyncArea = { recordTypes: [routeRecords, walkRecords], jobTypes: [shareImageJob] };
