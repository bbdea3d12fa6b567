import { describeError } from '@/api/apiError';
import { i18next } from '@/locales';

export function describeCommunityError(error: unknown): string {
  return describeError(error, i18next.t('community.errors', { returnObjects: true }));
}
