import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import type { Checkout } from '../hooks/useCheckout';

const VARIANTS = {
  granted: 'success',
  restored: 'success',
  queued: 'info',
  pending: 'info',
  restoring: 'info',
  cancelled: 'info',
  nothingToRestore: 'info',
  insufficientPoints: 'warning',
  otherAccount: 'warning',
  failed: 'error',
  restoreFailed: 'error',
} as const;

interface CheckoutNoticeProps {
  checkout: Checkout;
}

/** Says how the last purchase or restore ended, or why nothing can be bought now. */
export function CheckoutNotice({ checkout: { status, store } }: CheckoutNoticeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  if (status === 'rejected') {
    return (
      <Notice
        variant="error"
        message={t('billing.purchase.rejected')}
        actionLabel={t('sync.review')}
        onAction={() => navigation.navigate('SyncIssues')}
      />
    );
  }
  if (status !== 'idle')
    return <Notice variant={VARIANTS[status]} message={t(`billing.purchase.${status}`)} />;

  switch (store.status) {
    case 'offline':
      return <Notice variant="warning" icon={CloudOff} message={t('billing.store.offline')} />;
    case 'unavailable':
      return <Notice icon={Store} message={t('billing.store.unavailable')} />;
    case 'unreachable':
      return (
        <Notice
          variant="error"
          message={t('billing.store.unreachable')}
          actionLabel={t('common.retry')}
          onAction={store.retry}
        />
      );
    default:
      return null;
  }
}
