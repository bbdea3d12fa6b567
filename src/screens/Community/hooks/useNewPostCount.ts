import { useState } from 'react';

import type { FeedPost, FeedScope, PostNewEvent } from '@/api/generated';
import { useMember } from '@/session/hooks';

import { useSocketEvents } from './useSocketEvents';

/** Counts other members' posts that arrived over the socket and are not among `shownPosts`. */
export function useNewPostCount(
  scope: FeedScope,
  shownPosts: FeedPost[],
): { count: number; reset: () => void } {
  const { userId } = useMember();
  const [events, setEvents] = useState<PostNewEvent[]>([]);

  useSocketEvents((event) => {
    if (event.type === 'ready') setEvents([]);
    if (event.type === 'post.new' && event.authorId !== userId) setEvents((earlier) => [...earlier, event]);
    if (event.type === 'post.hidden')
      setEvents((earlier) => earlier.filter(({ postId }) => postId !== event.postId));
  });

  const shownIds = new Set(shownPosts.map(({ id }) => id));
  const unseenEvents = events.filter(
    ({ postId, isAuthorFollowed }) => !shownIds.has(postId) && (scope === 'everyone' || isAuthorFollowed),
  );
  return { count: unseenEvents.length, reset: () => setEvents([]) };
}
