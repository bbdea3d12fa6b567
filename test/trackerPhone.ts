import { api, type MemberProfile } from '@/api/generated';
import { registerSyncTask } from '@/background/syncTask';
import type { HealthSample } from '@/services/HealthStore';

import { buildProfile } from './factories/account';
import { createServer, TestPhone } from './TestPhone';
import { HEALTH_SAMPLES_KEY } from '../dev/standIns/healthStore';
import { SCHEDULED_NOTIFICATIONS_KEY, type ScheduledNotification } from '../dev/standIns/push';

/** Signs in with her profile loaded, the sync task registered, and notifications and health allowed. */
export async function createTrackerPhone(
  profile: Partial<MemberProfile> = {},
  server = createServer(),
): Promise<TestPhone> {
  let currentProfile = buildProfile(profile);
  server.respond('GET /me/profile', () => currentProfile);
  server.respond(
    'PATCH /me/profile',
    ({ body }) => (currentProfile = { ...currentProfile, ...(body as object) }),
  );
  const phone = new TestPhone(server);
  registerSyncTask(phone.services);
  await phone.services.push.register();
  await phone.services.healthStore.requestAccess();
  await (await phone.signIn()).store.dispatch(api.endpoints.getProfile.initiate());
  return phone;
}

/** Returns when each pending notification of `channel` is due, earliest first. */
export async function listPendingTimes({ storage }: TestPhone, channel: string): Promise<Date[]> {
  const [notifications = []] = await storage.read<ScheduledNotification[]>([SCHEDULED_NOTIFICATIONS_KEY]);
  return notifications
    .filter((notification) => notification.channel === channel)
    .map(({ at }) => new Date(at))
    .sort((a, b) => +a - +b);
}

export async function listHealthSamples({ storage }: TestPhone): Promise<HealthSample[]> {
  return (await storage.read<HealthSample[]>([HEALTH_SAMPLES_KEY]))[0] ?? [];
}
