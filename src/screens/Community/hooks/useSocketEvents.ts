import { useEffect, useEffectEvent } from 'react';
import { share, tap } from 'rxjs';

import { getPostTag, patchCachedPost, refreshCachedPost, removeCachedPost } from '@/api/community';
import { api, type SocketEvent } from '@/api/generated';
import { createSocketStream } from '@/api/socket';
import { useMember } from '@/session/hooks';
import type { Member } from '@/session/Member';
import { memoizeByMember } from '@/session/memoizeByMember';

function updateCache({ store: { dispatch } }: Member, event: SocketEvent): void {
  switch (event.type) {
    case 'ready':
      dispatch(api.util.invalidateTags(['feed', 'liveSessions']));
      break;
    case 'like':
      dispatch(patchCachedPost(event.postId, { likeCount: event.likeCount }));
      break;
    case 'comment':
      // The count depends on her blocks, so it is fetched, and only for a post that she has loaded.
      dispatch(api.util.invalidateTags([getPostTag(event.postId)]));
      dispatch(refreshCachedPost(event.postId));
      break;
    case 'post.hidden':
      dispatch(removeCachedPost(event.postId));
      dispatch(api.util.invalidateTags([getPostTag(event.postId), 'moderation']));
      break;
    case 'session.live':
    case 'session.ended':
    case 'session.updated':
    case 'question':
      dispatch(api.util.invalidateTags(['liveSessions']));
      break;
  }
}

const getStream = memoizeByMember((member) =>
  createSocketStream(member).pipe(
    tap((event) => updateCache(member, event)),
    share(),
  ),
);

/** Keeps the cached community data current while the caller is mounted. All callers share one socket. */
export function useSocketEvents(onEvent?: (event: SocketEvent) => void): void {
  const member = useMember();
  const handleEvent = useEffectEvent((event: SocketEvent) => onEvent?.(event));
  useEffect(() => {
    const subscription = getStream(member).subscribe((event) => handleEvent(event));
    return () => subscription.unsubscribe();
  }, [member]);
}
