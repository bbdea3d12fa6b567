import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { FlashListRef } from '@shopify/flash-list';
import CircleUser from 'lucide-react-native/icons/circle-user';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { communityApi } from '@/api/community';
import { api, type FeedPost, type FeedScope } from '@/api/generated';
import { flattenPages } from '@/api/paging';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useJobs } from '@/hooks/useJobs';
import type { TabParamList } from '@/navigation/types';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useMember } from '@/session/hooks';
import { postJob } from '@/sync/areas/community';

import { LiveSessionSummary } from './components/LiveSessionSummary';
import { NewPostsPill } from './components/NewPostsPill';
import { OfflineNotice } from './components/OfflineNotice';
import { PostCard } from './components/PostCard';
import { QueuedPostCard } from './components/QueuedPostCard';
import { useContentMenu } from './hooks/useContentMenu';
import { useNewPostCount } from './hooks/useNewPostCount';

const SCOPES = ['everyone', 'following'] as const;

export function CommunityScreen({ route }: BottomTabScreenProps<TabParamList, 'Community'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { store, userId } = useMember();
  const listRef = useRef<FlashListRef<FeedPost>>(null);
  const [scope, setScope] = useState<FeedScope>('everyone');
  const feed = communityApi.useFeedPagesInfiniteQuery({ scope });
  const posts = flattenPages(feed.currentData);
  const newPosts = useNewPostCount(scope, posts);
  const queuedPosts = useJobs(postJob).filter((job) => !posts.some(({ id }) => id === job.id));
  const { menu, openMenu } = useContentMenu();
  const openPost = useCallback((postId: string) => navigation.navigate('Post', { postId }), [navigation]);

  const scrollToTop = (): void => listRef.current?.scrollToOffset({ offset: 0, animated: true });

  const openCompose = (): void => navigation.navigate('Compose');

  // Her new post appears at the top of Everyone, whichever screen she wrote it from.
  const postedAtMs = route.params?.postedAtMs;
  const [shownPostedAtMs, setShownPostedAtMs] = useState(postedAtMs);
  if (postedAtMs !== shownPostedAtMs) {
    setShownPostedAtMs(postedAtMs);
    setScope('everyone');
  }
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [postedAtMs]);

  async function showNewPosts(): Promise<void> {
    scrollToTop();
    const { isSuccess } = await feed.refetch({ refetchCachedPages: false });
    if (isSuccess) newPosts.reset();
  }

  const header = (
    <ScreenTitle
      title={t('community.title')}
      action={
        <>
          <IconButton
            icon={CircleUser}
            label={t('community.member.own')}
            onPress={() => navigation.navigate('MemberProfile', { memberId: userId })}
          />
          <Button
            size="small"
            icon={Plus}
            label={t('community.compose.post')}
            aria-label={t('community.compose.title')}
            onPress={openCompose}
          />
        </>
      }
    />
  );
  const empty =
    scope === 'everyone' ? (
      <EmptyState
        icon={MessagesSquare}
        title={t('community.feed.empty')}
        message={t('community.feed.emptyMessage')}
        actionLabel={t('community.feed.emptyAction')}
        onAction={openCompose}
      />
    ) : (
      <EmptyState
        icon={UserPlus}
        title={t('community.feed.emptyFollowing')}
        message={t('community.feed.emptyFollowingMessage')}
        actionLabel={t('community.feed.emptyFollowingAction')}
        onAction={() => setScope('everyone')}
      />
    );

  return (
    <Screen header={header} scroll={false} padded={false}>
      <PagedList
        ref={listRef}
        query={feed}
        skeletonHeight={160}
        // Keeps the scroll position when a post above it is added or removed, except near the top.
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: 400 }}
        onRefresh={() => store.dispatch(api.util.invalidateTags(['liveSessions']))}
        header={
          <>
            <OfflineNotice />
            <LiveSessionSummary />
            <SegmentedControl
              label={t('community.feed.scope')}
              options={SCOPES.map((value) => ({ value, label: t(`community.feed.${value}`) }))}
              value={scope}
              onChange={setScope}
            />
            {queuedPosts.map((job) => (
              <QueuedPostCard key={job.id} job={job} />
            ))}
          </>
        }
        empty={empty}
        renderItem={(post) => <PostCard post={post} onOpen={openPost} onOpenMenu={openMenu} />}
      />
      <NewPostsPill count={newPosts.count} onPress={() => void showNewPosts()} />
      {menu}
    </Screen>
  );
}
