import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PostComment } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

import { AuthorRow } from './AuthorRow';

const AVATAR_SIZE = 32;

interface CommentRowProps {
  comment: PostComment;
  onOpenMenu: () => void;
}

export function CommentRow({ comment, onOpenMenu }: CommentRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View testID={`comment-${comment.id}`}>
      <AuthorRow
        author={comment.author}
        createdAt={comment.createdAt}
        avatarSize={AVATAR_SIZE}
        onOpenMenu={onOpenMenu}
      />
      <View style={styles.bubble}>
        <AppText>{comment.text}</AppText>
        {comment.hidden && <Notice variant="warning" icon={EyeOff} message={t('community.post.hidden')} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    gap: spacing.sm,
    marginTop: 2,
    marginLeft: AVATAR_SIZE + spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.featured,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.muted,
  },
});
