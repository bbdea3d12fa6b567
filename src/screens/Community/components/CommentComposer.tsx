import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCreateCommentMutation } from '@/api/generated';
import { DiscardDialog } from '@/components/DiscardDialog';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { spacing } from '@/constants/layout';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { isTooLong, MAX_LENGTHS } from '@/utils/community/limits';
import { createId } from '@/utils/ids';

import { describeCommunityError } from '../describeCommunityError';

const COUNTER_THRESHOLD = 400;

export function CommentComposer({ postId }: { postId: string }): ReactNode {
  const { t } = useTranslation();
  // Sending the same text again reuses the id, so a lost response cannot duplicate the comment.
  const [comment, setComment] = useState({ id: '', text: '' });
  const [createComment, { error, isLoading }] = useCreateCommentMutation();
  const hasText = comment.text.trim() !== '';
  const { dialogProps } = useDiscardGuard(hasText);

  async function sendComment(): Promise<void> {
    const result = await createComment({ postId, commentInput: comment });
    if (!result.error) setComment((current) => (current === comment ? { id: '', text: '' } : current));
  }

  return (
    <View style={styles.row}>
      <TextField
        label={t('community.comments.add')}
        placeholder={t('community.comments.add')}
        hideLabel
        multiline
        numberOfLines={comment.text ? undefined : 1}
        value={comment.text}
        onChangeText={(text) => setComment({ id: createId(), text })}
        maxCharacters={comment.text.length > COUNTER_THRESHOLD ? MAX_LENGTHS.comment : undefined}
        error={error && describeCommunityError(error)}
        style={styles.input}
        containerStyle={styles.field}
      />
      <IconButton
        icon={SendHorizontal}
        label={t('community.comments.send')}
        variant="primary"
        size={50}
        disabled={!hasText || isLoading || isTooLong(comment.text, 'comment')}
        onPress={() => void sendComment()}
      />
      <DiscardDialog {...dialogProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
  input: { minHeight: 48, maxHeight: 120, paddingVertical: 14 },
});
