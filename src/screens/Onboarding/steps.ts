/** The steps in order, under the three parts that the progress bar shows. */
export const SECTIONS = [
  { name: 'plan', steps: ['name', 'goal', 'level', 'lowImpact'] },
  { name: 'body', steps: ['pregnancy', 'birthYear', 'height', 'weight', 'targetWeight'] },
  { name: 'habits', steps: ['water', 'health', 'notifications'] },
] as const;

export type StepName = (typeof SECTIONS)[number]['steps'][number];
export type QuestionStepName = Exclude<StepName, 'health' | 'notifications'>;

export const STEPS: StepName[] = SECTIONS.flatMap(({ steps }) => steps);
export const QUESTION_STEPS = STEPS.filter((step) => step !== 'health' && step !== 'notifications');
