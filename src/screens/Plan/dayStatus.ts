import type { MemberPlanDay } from './hooks/usePlan';

export type DayStatus =
  'done' | 'restDone' | 'skipped' | 'premium' | 'available' | 'rest' | 'recovery' | 'notReached';

export function getDayStatus({ state, kind, needsPremium }: MemberPlanDay): DayStatus {
  if (state === 'done') return kind === 'rest' ? 'restDone' : 'done';
  if (state === 'skipped') return 'skipped';
  if (needsPremium) return 'premium';
  if (state === 'available') return 'available';
  return kind === 'workout' ? 'notReached' : kind;
}
