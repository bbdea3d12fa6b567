import Ban from 'lucide-react-native/icons/ban';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/apiError';
import { communityApi } from '@/api/community';
import { useGetMemberProfileQuery } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';
import { useMember } from '@/session/hooks';

import { MemberHeader } from './components/MemberHeader';
import { PostCard } from './components/PostCard';
import { useContentMenu } from './hooks/useContentMenu';
import { BlockDialog } from './modals/BlockDialog';

export function MemberProfileScreen({ navigation, route }: ScreenProps<'MemberProfile'>): ReactNode {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const isOwn = memberId === useMember().userId;
  const { currentData: profile, error, refetch } = useGetMemberProfileQuery({ memberId });
  const posts = communityApi.useFeedPagesInfiniteQuery({ authorId: memberId });
  const { menu, openMenu } = useContentMenu(isOwn ? undefined : navigation.goBack);
  const openPost = useCallback((postId: string) => navigation.push('Post', { postId }), [navigation]);
  const [isBlocking, setIsBlocking] = useState(false);
  const title = t(isOwn ? 'community.member.own' : 'community.member.title');

  if (toApiError(error).status === 404) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <EmptyState icon={UserX} tone="neutral" title={t('community.member.gone')} />
      </Screen>
    );
  }

  const blockButton = profile && !isOwn && (
    <IconButton
      icon={Ban}
      color="secondary"
      label={t('community.menu.block', { name: profile.displayName })}
      onPress={() => setIsBlocking(true)}
    />
  );
  return (
    <Screen header={<ScreenHeader title={title} action={blockButton} />} scroll={false} padded={false}>
      <PagedList
        query={posts}
        onRefresh={refetch}
        skeletonHeight={160}
        header={profile && <MemberHeader profile={profile} />}
        empty={
          <EmptyState
            icon={MessagesSquare}
            title={t('community.member.empty')}
            actionLabel={isOwn ? t('community.feed.emptyAction') : undefined}
            onAction={() => navigation.navigate('Compose')}
          />
        }
        renderItem={(post) => <PostCard post={post} onOpen={openPost} onOpenMenu={openMenu} />}
      />
      {profile && (
        <BlockDialog
          visible={isBlocking}
          member={profile}
          onClose={() => setIsBlocking(false)}
          onBlocked={navigation.goBack}
        />
      )}
      {menu}
    </Screen>
  );
}
