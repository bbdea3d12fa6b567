import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FeedPost } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { OptionalTouchable } from '@/components/OptionalTouchable';
import { colors } from '@/constants/colors';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/layout';
import { formatNumber } from '@/utils/numbers';

import { AchievementTile } from './AchievementTile';
import { AuthorRow } from './AuthorRow';
import { LikeButton } from './LikeButton';
import { PostPhoto } from './PostPhoto';
import type { MenuTarget } from '../modals/ContentMenu';

const FEED_LINE_COUNT = 8;

interface PostCardProps {
  post: FeedPost;
  /** Without it the card is the post's own screen, and shows the whole text. */
  onOpen?: (postId: string) => void;
  onOpenMenu: (target: MenuTarget) => void;
}

export const PostCard = memo(function PostCard({ post, onOpen, onOpenMenu }: PostCardProps): ReactNode {
  const { t } = useTranslation();
  const openPost = onOpen && (() => onOpen(post.id));
  return (
    <Card style={[styles.card, !onOpen && styles.fullWidth]} testID={`post-${post.id}`}>
      <AuthorRow
        author={post.author}
        createdAt={post.createdAt}
        onOpenMenu={() => onOpenMenu({ type: 'post', id: post.id, postId: post.id, author: post.author })}
      />
      {post.hidden && <Notice variant="warning" icon={EyeOff} message={t('community.post.hidden')} />}
      <OptionalTouchable onPress={openPost} style={styles.content}>
        {post.text ? <AppText numberOfLines={onOpen && FEED_LINE_COUNT}>{post.text}</AppText> : null}
        {post.photoUrl ? (
          <PostPhoto uri={post.photoUrl} aspectRatio={post.photoAspectRatio} isUncropped={!onOpen} />
        ) : null}
        {post.attachment && <AchievementTile achievement={post.attachment} />}
      </OptionalTouchable>
      <View style={styles.actions}>
        <LikeButton post={post} style={styles.action} />
        <OptionalTouchable
          aria-label={t('community.post.comments', { count: post.commentCount })}
          onPress={openPost}
          style={styles.action}
        >
          <MessageCircle size={21} color={colors.body} />
          <AppText variant="smallStrong" color="body">
            {formatNumber(post.commentCount)}
          </AppText>
        </OptionalTouchable>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  fullWidth: {
    paddingHorizontal: 0,
    paddingTop: 0,
    borderWidth: 0,
    borderBottomWidth: 1,
    borderRadius: 0,
    overflow: 'visible',
  },
  content: { gap: 10 },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: -spacing.xs },
  action: { minWidth: 60, minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
