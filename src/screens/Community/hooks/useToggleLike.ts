import { patchCachedPost } from '@/api/community';
import { api, type FeedPost } from '@/api/generated';
import { useOptimisticToggle } from '@/hooks/useOptimisticToggle';
import { useAppDispatch } from '@/store/hooks';

import { describeCommunityError } from '../describeCommunityError';

export function useToggleLike(): (post: FeedPost) => void {
  const dispatch = useAppDispatch();
  const applyToggle = useOptimisticToggle(describeCommunityError);

  return ({ id: postId, isLiked: wasLiked, likeCount }) => {
    const otherLikeCount = likeCount - Number(wasLiked);
    const likeInput = { isLiked: !wasLiked };
    applyToggle({
      nextValue: !wasLiked,
      patchCache: (isLiked) =>
        dispatch(patchCachedPost(postId, { isLiked, likeCount: otherLikeCount + Number(isLiked) })),
      sendRequest: () => dispatch(api.endpoints.setLike.initiate({ postId, likeInput }, { track: false })),
    });
  };
}
