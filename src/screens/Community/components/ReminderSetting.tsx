import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Notice } from '@/components/Notice';
import { SettingGroup } from '@/components/SettingGroup';
import { SettingRow } from '@/components/SettingRow';
import { useSave } from '@/hooks/useSave';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useServices } from '@/services/ServicesContext';

import { liveReminderValue, REMINDER_LEAD_MINUTES } from '../hooks/useCommunityEffects';

export function ReminderSetting(): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();
  const save = useSave();
  const [isOn, setIsOn] = useStoredValue(liveReminderValue);
  const [isDenied, setIsDenied] = useState(false);

  async function changeReminder(isRequested: boolean): Promise<void> {
    const isGranted = isRequested && (await push.register());
    setIsDenied(isRequested && !isGranted);
    await setIsOn(isGranted);
  }

  return (
    <>
      <SettingGroup>
        <SettingRow
          icon={Bell}
          label={t('community.live.reminder')}
          description={t('community.live.reminderDescription', { minutes: REMINDER_LEAD_MINUTES })}
          checked={isOn}
          onCheckedChange={(isChecked) => void save(changeReminder(isChecked))}
        />
      </SettingGroup>
      {isDenied && (
        <Notice
          variant="warning"
          message={t('community.live.reminderDenied')}
          actionLabel={t('common.openSettings')}
          onAction={() => void Linking.openSettings()}
        />
      )}
    </>
  );
}
