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
  onValid: (patch: ProfilePatch) => void,
): AnswerForm {
  const { clock } = useServices();
  const [initialDraft] = useState(() => createDraft(answers));
  const [draft, setDraft] = useState(initialDraft);
  const [error, setError] = useState<string | null>(null);

  return {
    answers,
    draft,
    error,
    isDirty: !shallowEqual(draft, initialDraft),
    updateDraft(changes) {
      setDraft((previous) => ({ ...previous, ...changes }));
      setError(null);
    },
    submit() {
      const answer = parseAnswer(question, draft, { answers, currentYear: clock.now().getFullYear() });
      if ('error' in answer) setError(answer.error);
      else onValid(answer.patch);
    },
  };
}
