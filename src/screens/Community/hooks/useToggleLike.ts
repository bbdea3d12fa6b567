import { Mutex } from 'async-mutex';

import { patchCachedPost } from '@/api/community';
import { api, type FeedPost } from '@/api/generated';
import { useToast } from '@/components/ToastProvider';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';

import { describeCommunityError } from '../describeCommunityError';

// Quick taps must reach the server in order, or an earlier one could win.
const requestMutex = new Mutex();

/** Returns a function that shows a like or its removal at once, and takes it back if the request fails. */
export function useToggleLike(): (post: FeedPost) => void {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { showToast } = useToast();

  return ({ id: postId, isLiked, likeCount }) => {
    haptics.play('tap');
    dispatch(patchCachedPost(postId, { isLiked: !isLiked, likeCount: likeCount + (isLiked ? -1 : 1) }));
    void requestMutex.runExclusive(async () => {
      const request = api.endpoints.setLike.initiate(
        { postId, likeInput: { isLiked: !isLiked } },
        { track: false },
      );
      const { error } = await dispatch(request);
      if (!error) return;
      dispatch(patchCachedPost(postId, { isLiked, likeCount }));
      showToast({ message: describeCommunityError(error) });
    });
  };
}
