import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { SettingRow } from '@/components/SettingRow';
import { useSessionManager } from '@/session/hooks';

import { useUnsyncedCount } from '../hooks/useUnsyncedCount';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const sessions = useSessionManager();
  const unsyncedCount = useUnsyncedCount();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'signingOut'>('idle');
  const hasUnsyncedChanges = unsyncedCount > 0;

  function signOut() {
    setStatus('signingOut');
    void sessions.signOut();
  }

  return (
    <>
      <SettingRow icon={LogOut} label={t('settings.signOut.label')} onPress={() => setStatus('confirming')} />
      <ConfirmDialog
        visible={status !== 'idle'}
        title={t('settings.signOut.title')}
        message={
          hasUnsyncedChanges
            ? t('settings.signOut.unsynced', { count: unsyncedCount })
            : t('settings.signOut.message')
        }
        confirmLabel={t(hasUnsyncedChanges ? 'settings.signOut.confirmUnsynced' : 'settings.signOut.label')}
        destructive={hasUnsyncedChanges}
        loading={status === 'signingOut'}
        onConfirm={signOut}
        onCancel={() => setStatus('idle')}
      />
    </>
  );
}
