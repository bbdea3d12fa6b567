import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAskQuestionMutation } from '@/api/generated';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { useToast } from '@/components/ToastProvider';
import { useSave } from '@/hooks/useSave';
import { useStoredValue } from '@/hooks/useStoredValue';
import { isTooLong, MAX_LENGTHS } from '@/utils/community/limits';
import { createId } from '@/utils/ids';

import { describeCommunityError } from '../describeCommunityError';

// Sending the same text again reuses the id, so a lost response cannot duplicate the question.
const questionDraftValue = { name: 'questionDraft', defaultValue: { id: '', text: '' } };

interface AskQuestionSheetProps {
  sessionId: string;
  visible: boolean;
  onClose: () => void;
}

export function AskQuestionSheet({ sessionId, visible, onClose }: AskQuestionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const save = useSave();
  const [question, setQuestion] = useStoredValue(questionDraftValue);
  const [askQuestion, { error, isLoading, reset }] = useAskQuestionMutation();

  function closeSheet(): void {
    reset();
    onClose();
  }

  async function sendQuestion(): Promise<void> {
    const result = await askQuestion({ sessionId, questionInput: question });
    if (result.error) return;
    closeSheet();
    showToast({ message: t('community.questions.sent') });
    await save(setQuestion(questionDraftValue.defaultValue));
  }

  return (
    <BottomSheet
      visible={visible}
      title={t('community.live.ask')}
      onClose={closeSheet}
      footer={
        <Button
          label={t('community.questions.send')}
          disabled={!question.text.trim() || isTooLong(question.text, 'question')}
          loading={isLoading}
          onPress={() => void sendQuestion()}
        />
      }
    >
      <TextField
        label={t('community.questions.label')}
        hint={t('community.questions.hint')}
        multiline
        autoFocus
        maxCharacters={MAX_LENGTHS.question}
        value={question.text}
        onChangeText={(text) => void save(setQuestion({ id: createId(), text }))}
        error={error && describeCommunityError(error)}
      />
    </BottomSheet>
  );
}
