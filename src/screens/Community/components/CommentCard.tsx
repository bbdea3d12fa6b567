import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PostComment } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { spacing } from '@/constants/layout';

import { AuthorRow } from './AuthorRow';

interface CommentCardProps {
  comment: PostComment;
  onOpenMenu: () => void;
}

export function CommentCard({ comment, onOpenMenu }: CommentCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card} testID={`comment-${comment.id}`}>
      <AuthorRow
        author={comment.author}
        createdAt={comment.createdAt}
        avatarSize={32}
        onOpenMenu={onOpenMenu}
      />
      <AppText>{comment.text}</AppText>
      {comment.hidden && <Notice variant="warning" icon={EyeOff} message={t('community.post.hidden')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
