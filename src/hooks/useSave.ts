import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ToastProvider';
import { useServices } from '@/services/ServicesContext';

/** Returns a function that awaits a local write, tells her if it fails, and resolves to whether it succeeded. */
export function useSave(): (write: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { crashReporter } = useServices();
  return useCallback(
    async (write) => {
      try {
        await write;
        return true;
      } catch (error) {
        crashReporter.reportError(error);
        showToast({ message: t('sync.saveFailed') });
        return false;
      }
    },
    [crashReporter, showToast, t],
  );
}
