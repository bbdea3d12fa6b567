import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/apiError';
import { communityApi, selectCachedPost } from '@/api/community';
import { useGetPostQuery } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import type { ScreenProps } from '@/navigation/types';
import { useAppSelector } from '@/store/hooks';

import { CommentComposer } from './components/CommentComposer';
import { CommentRow } from './components/CommentRow';
import { PostCard } from './components/PostCard';
import { useContentMenu } from './hooks/useContentMenu';
import { useSocketEvents } from './hooks/useSocketEvents';

export function PostScreen({ navigation, route }: ScreenProps<'Post'>): ReactNode {
  const { t } = useTranslation();
  const { postId } = route.params;
  const { currentData, error, refetch } = useGetPostQuery({ postId });
  // The feed's copy shows at once, and offline.
  const feedPost = useAppSelector((state) => selectCachedPost(state, postId));
  const post = currentData ?? feedPost;
  const comments = communityApi.useCommentPagesInfiniteQuery(postId);
  const { menu, openMenu } = useContentMenu(navigation.goBack);
  useSocketEvents();

  const isGone = toApiError(error).status === 404;
  return (
    <Screen
      header={<ScreenHeader title={t('community.post.title')} />}
      footer={post && !isGone && <CommentComposer postId={postId} />}
      background={isGone ? 'screen' : 'card'}
      scroll={isGone}
      padded={isGone}
    >
      {isGone ? (
        <EmptyState
          icon={EyeOff}
          tone="neutral"
          title={t('community.post.gone')}
          message={t('community.post.goneMessage')}
          actionLabel={t('community.post.backToFeed')}
          onAction={() => navigation.popTo('Main', { screen: 'Community' })}
        />
      ) : (
        <PagedList
          query={comments}
          onRefresh={refetch}
          header={
            post && (
              <>
                <PostCard post={post} onOpenMenu={openMenu} />
                <SectionHeader title={t('community.comments.title')} />
              </>
            )
          }
          empty={
            <EmptyState
              icon={MessageCircle}
              title={t('community.comments.empty')}
              message={t('community.comments.emptyMessage')}
            />
          }
          renderItem={(comment) => (
            <CommentRow
              comment={comment}
              onOpenMenu={() => openMenu({ type: 'comment', id: comment.id, postId, author: comment.author })}
            />
          )}
        />
      )}
      {menu}
    </Screen>
  );
}
