import type { ProfilePatch } from './generated';
import type { ApiTag } from './tags';

/** Returns the tags that `patch` makes stale. Her account, posts and comments carry her name and photo. */
export function listChangedProfileTags(patch: ProfilePatch): ApiTag[] {
  const isAuthorChanged = 'displayName' in patch || 'avatarMediaId' in patch;
  return isAuthorChanged ? ['profile', 'auth', 'feed', 'members'] : ['profile'];
}
