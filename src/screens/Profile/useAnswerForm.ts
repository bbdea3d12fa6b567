import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { ProfilePatch } from '@/api/generated';
import { useServices } from '@/services/ServicesContext';

import { parseAnswer, type Question } from './parseAnswer';
import { createDraft, type ProfileAnswers, type ProfileDraft } from './profileDraft';

export interface AnswerForm {
  answers: ProfileAnswers;
  draft: ProfileDraft;
  error: string | null;
  isDirty: boolean;
  updateDraft: (changes: Partial<ProfileDraft>) => void;
  submit: () => void;
}

/** Holds the answer to one question, for an Onboarding step or a Settings sheet. */
export function useAnswerForm(
  question: Question,
  answers: ProfileAnswers,
  onValid: (patch: ProfilePatch, clearEdits: () => void) => void,
): AnswerForm {
  const { clock } = useServices();
  // Only her edits are state, so every other field follows `answers` when a later step or a sync changes it.
  const [edits, setEdits] = useState<Partial<ProfileDraft>>({});
  const savedDraft = createDraft(answers);
  const draft = { ...savedDraft, ...edits };
  const [error, setError] = useState<string | null>(null);

  return {
    answers,
    draft,
    error,
    isDirty: !shallowEqual(draft, savedDraft),
    updateDraft(changes) {
      // A typed figure keeps the units that it was typed in.
      setEdits((previous) => ({ ...previous, unitSystem: draft.unitSystem, ...changes }));
      setError(null);
    },
    submit() {
      const answer = parseAnswer(question, draft, { answers, currentYear: clock.now().getFullYear() });
      if ('error' in answer) setError(answer.error);
      else onValid(answer.patch, () => setEdits({}));
    },
  };
}
