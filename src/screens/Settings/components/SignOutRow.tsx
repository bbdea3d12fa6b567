import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { SettingRow } from '@/components/SettingRow';
import { useHasActiveWalk, useWalkRecorder } from '@/screens/Walk/hooks/useActiveWalk';
import { useServices } from '@/services/ServicesContext';
import { useSessionManager } from '@/session/hooks';

import { useUnsyncedCount } from '../hooks/useUnsyncedCount';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const sessions = useSessionManager();
  const unsyncedCount = useUnsyncedCount();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'signingOut'>('idle');
  const walkRecorder = useWalkRecorder();
  const { crashReporter } = useServices();
  const warnings = [
    useHasActiveWalk() && t('settings.signOut.walk'),
    unsyncedCount > 0 && t('settings.signOut.unsynced', { count: unsyncedCount }),
  ].filter(Boolean);
  const hasWarnings = warnings.length > 0;

  async function signOut() {
    setStatus('signingOut');
    // Pausing keeps the time until her next sign-in out of the walk. A failure must not keep her signed in.
    await walkRecorder.pause().catch(crashReporter.reportError);
    await sessions.signOut();
  }

  return (
    <>
      <SettingRow icon={LogOut} label={t('settings.signOut.label')} onPress={() => setStatus('confirming')} />
      <ConfirmDialog
        visible={status !== 'idle'}
        title={t('settings.signOut.title')}
        message={hasWarnings ? warnings.join('\n\n') : t('settings.signOut.message')}
        confirmLabel={t(hasWarnings ? 'settings.signOut.confirmAnyway' : 'settings.signOut.label')}
        destructive={hasWarnings}
        loading={status === 'signingOut'}
        onConfirm={() => void signOut()}
        onCancel={() => setStatus('idle')}
      />
    </>
  );
}
