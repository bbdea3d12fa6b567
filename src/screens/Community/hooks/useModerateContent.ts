import { useTranslation } from 'react-i18next';

import {
  type ModerationAction,
  type ModerationItem,
  useModerateCommentMutation,
  useModeratePostMutation,
} from '@/api/generated';

import { useRequestToast } from './useRequestToast';

type ModerateContent = (
  content: Pick<ModerationItem, 'type' | 'id'>,
  action: ModerationAction,
) => Promise<boolean>;

export function useModerateContent(): ModerateContent {
  const { t } = useTranslation();
  const runRequest = useRequestToast();
  const [moderatePost] = useModeratePostMutation();
  const [moderateComment] = useModerateCommentMutation();
  return ({ type, id }, action) => {
    const moderationInput = { action };
    const request =
      type === 'post'
        ? moderatePost({ postId: id, moderationInput })
        : moderateComment({ commentId: id, moderationInput });
    return runRequest(request, t(`community.moderation.done.${action}`));
  };
}
