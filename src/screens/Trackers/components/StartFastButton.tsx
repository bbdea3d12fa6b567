import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useProfile } from '@/hooks/useProfile';
import { useSave } from '@/hooks/useSave';
import { useChangeProfile } from '@/screens/Settings/hooks/useChangeProfile';
import { useMember } from '@/session/hooks';
import { startFast } from '@/trackers/fasts';

/** Shows the health notice before her first fast. */
export function StartFastButton({ onStarted }: { onStarted: () => void }): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const save = useSave();
  const changeProfile = useChangeProfile();
  const { acceptedFastingNotice } = useProfile();
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);

  async function beginFast(): Promise<void> {
    setIsNoticeOpen(false);
    if (!(await save(startFast(member)))) return;
    member.services.haptics.play('tap');
    await changeProfile({ acceptedFastingNotice: true });
    onStarted();
  }

  return (
    <>
      <Button
        label={t('trackers.fasting.start')}
        onPress={acceptedFastingNotice ? beginFast : () => setIsNoticeOpen(true)}
      />
      <ConfirmDialog
        visible={isNoticeOpen}
        title={t('trackers.fasting.notice.title')}
        message={t('trackers.fasting.notice.message')}
        confirmLabel={t('trackers.fasting.notice.confirm')}
        cancelLabel={t('common.notNow')}
        onConfirm={beginFast}
        onCancel={() => setIsNoticeOpen(false)}
      />
    </>
  );
}
