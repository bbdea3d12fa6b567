import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from '@/components/ToastProvider';

const SUPPORT_EMAIL = process.env.EXPO_PUBLIC_SUPPORT_EMAIL ?? 'support@example.com';

/** Returns a function that opens the mail app, or shows the address on a phone without one. */
export function useContactSupport(): () => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return () => {
    Linking.openURL(`mailto:${SUPPORT_EMAIL}`).catch(() =>
      showToast({ message: t('legal.noMailApp', { email: SUPPORT_EMAIL }) }),
    );
  };
}
