import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type QuestionDetails, useReviewQuestionMutation } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { describeCommunityError } from '@/screens/Community/describeCommunityError';
import { isTooLong, MAX_LENGTHS } from '@/utils/community/limits';

interface AnswerSheetProps {
  /** Null closes the sheet. Each question's unsent answer is kept while the screen is open. */
  question: QuestionDetails | null;
  onClose: () => void;
}

export function AnswerSheet({ question, onClose }: AnswerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [answersById, setAnswersById] = useState<Record<string, string>>({});
  const [reviewQuestion, { error, isLoading, reset }] = useReviewQuestionMutation();
  const questionId = question?.id ?? '';
  const answer = answersById[questionId] ?? question?.answer ?? '';

  function closeSheet(): void {
    reset();
    onClose();
  }

  async function sendAnswer(): Promise<void> {
    const result = await reviewQuestion({ questionId, questionReview: { state: 'answered', answer } });
    if (!result.error) closeSheet();
  }

  return (
    <BottomSheet
      visible={question !== null}
      title={t('community.queue.answerTitle')}
      onClose={closeSheet}
      footer={
        <Button
          label={t(answer.trim() ? 'community.queue.sendAnswer' : 'community.queue.markAnswered')}
          disabled={isTooLong(answer, 'answer')}
          loading={isLoading}
          onPress={() => void sendAnswer()}
        />
      }
    >
      <AppText variant="bodyStrong">{question?.text}</AppText>
      <TextField
        label={t('community.queue.answerLabel')}
        hint={t('community.queue.answerHint')}
        multiline
        maxCharacters={MAX_LENGTHS.answer}
        value={answer}
        onChangeText={(text) => setAnswersById({ ...answersById, [questionId]: text })}
        error={error && describeCommunityError(error)}
      />
    </BottomSheet>
  );
}
