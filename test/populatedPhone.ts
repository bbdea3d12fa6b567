import type { AdminVideo, CommunityProfile, ModerationItem, PostComment } from '@/api/generated';
import type { Services } from '@/services/Services';
import type { Member } from '@/session/Member';
import { foodRecords } from '@/sync/areas/food';
import { fastRecords, waterRecords, weightRecords } from '@/sync/areas/trackers';
import { routeRecords, walkRecords } from '@/sync/areas/walks';
import { workoutRecords } from '@/sync/areas/workouts';

import { buildProfile, buildUser } from './factories/account';
import {
  buildEntitlement,
  buildLedgerEntry,
  buildPackageDetail,
  buildPointsSummary,
} from './factories/billing';
import { AUTHOR, buildLiveSession, buildPage, buildPost, buildQuestion } from './factories/community';
import { buildAnalysedItem, buildEntry, buildFood } from './factories/food';
import { buildPlan, buildTenMinuteVideo, buildWorkout } from './factories/plan';
import { buildRecipe } from './factories/recipes';
import { buildFast, buildWeight } from './factories/trackers';
import { buildRoute, buildWalk } from './factories/walks';
import { buildWater } from './factories/water';
import { createPath, createStraightFixes } from './syntheticTracks';
import { WalkingPhone } from './WalkingPhone';

const { createdAt } = buildPost();
const comment: PostComment = { id: 'comment', author: AUTHOR, text: 'Well done', hidden: false, createdAt };
const communityProfile: CommunityProfile = {
  ...AUTHOR,
  joinedAt: createdAt,
  postCount: 1,
  followerCount: 2,
  followingCount: 3,
  isFollowed: false,
};
const moderationItem: ModerationItem = {
  ...buildPost(),
  type: 'post',
  isAuthorSuspended: false,
  reasons: [{ reason: 'spam', count: 3 }],
};
const adminVideo: AdminVideo = {
  ...buildTenMinuteVideo(),
  cues: [{ atSec: 0, name: 'Move 1', tip: 'Keep breathing.' }],
  status: 'published',
  failure: null,
  isFilmed: true,
};

const RESPONSES = {
  'GET /admin/live-sessions': buildPage(buildLiveSession()),
  'GET /admin/live-sessions/session': buildLiveSession(),
  'GET /admin/live-sessions/session/questions': buildPage(buildQuestion()),
  'GET /admin/moderation': buildPage(moderationItem),
  'GET /admin/packages': buildPage(buildPackageDetail()),
  'GET /admin/recipes': buildPage(buildRecipe()),
  'GET /admin/suspended-members': buildPage(AUTHOR),
  'GET /admin/videos': buildPage(adminVideo),
  'GET /admin/videos/video-1': adminVideo,
  'GET /billing/products': {
    pointsPacks: [{ productId: 'points_100', points: 100 }],
    priceTiers: [
      { tier: 'small', fullProductId: 'package_small', discountProductId: 'package_small_discount' },
    ],
  },
  'GET /foods': buildPage(buildFood()),
  'GET /live-sessions/next': { session: buildLiveSession() },
  'GET /me': buildUser({ role: 'admin' }),
  'GET /me/blocks': buildPage(AUTHOR),
  'GET /me/entitlement': buildEntitlement(),
  'GET /me/favourite-recipes': { ids: ['porridge'] },
  'GET /me/profile': buildProfile({ acceptedGuidelines: true }),
  'GET /me/questions': buildPage(buildQuestion()),
  'GET /members/author': communityProfile,
  'GET /packages': buildPage(buildPackageDetail()),
  'GET /packages/abs': buildPackageDetail(),
  'GET /plan': buildPlan(5),
  'GET /points': buildPointsSummary(),
  'GET /points/active-days': { items: [{ date: '2027-01-10', streakDays: 1 }] },
  'GET /points/ledger': buildPage(buildLedgerEntry()),
  'GET /posts': buildPage(buildPost()),
  'GET /posts/post': buildPost(),
  'GET /posts/post/comments': buildPage(comment),
  'GET /recipes': buildPage(buildRecipe()),
  'GET /recipes/porridge': buildRecipe(),
  'GET /videos': buildPage(buildTenMinuteVideo()),
  'GET /videos/video-1': buildTenMinuteVideo(),
  'POST /admin/recipe-nutrition': buildRecipe(),
  'POST /food/analyse': { items: [buildAnalysedItem()], suggestions: [] },
  'POST /media': {},
};

async function saveRecords({ records }: Member): Promise<void> {
  await records.save(foodRecords, buildEntry());
  await records.save(waterRecords, buildWater());
  await records.save(
    weightRecords,
    buildWeight(new Date(2027, 0, 4, 8), 71),
    buildWeight(new Date(2027, 0, 11, 8), 70),
  );
  await records.save(fastRecords, buildFast(new Date(2027, 0, 8, 20)), buildFast(new Date(2027, 0, 10, 20)));
  await records.save(workoutRecords, buildWorkout());
  await records.save(routeRecords, buildRoute({ id: 'route' }));
  await records.save(walkRecords, buildWalk(createStraightFixes(600), { id: 'walk' }));
}

/** Signs in a coach who has records of her own and a walk in progress, on a server that answers every screen. */
export async function createPopulatedPhone(overrides: Partial<Services> = {}): Promise<WalkingPhone> {
  const phone = new WalkingPhone(overrides);
  for (const [route, response] of Object.entries(RESPONSES)) phone.server.respond(route, response);
  await saveRecords(await phone.signIn());
  await phone.recorder.start(buildRoute({ id: 'route' }));
  await phone.walkAlong(createPath([0, 0], [0, 100]));
  return phone;
}
