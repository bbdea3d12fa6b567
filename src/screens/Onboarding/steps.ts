export const QUESTION_STEPS = [
  'name',
  'goal',
  'level',
  'lowImpact',
  'pregnancy',
  'birthYear',
  'height',
  'weight',
  'targetWeight',
  'water',
] as const;

export const STEPS = [...QUESTION_STEPS, 'health', 'notifications'] as const;

export type QuestionStepName = (typeof QUESTION_STEPS)[number];
export type StepName = (typeof STEPS)[number];
