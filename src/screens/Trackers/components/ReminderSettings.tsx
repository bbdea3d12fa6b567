import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { OptionCard } from '@/components/OptionCard';
import { SettingGroup } from '@/components/SettingGroup';
import { SettingRow } from '@/components/SettingRow';
import { useProfile } from '@/hooks/useProfile';
import { useChangeProfile } from '@/screens/Settings/hooks/useChangeProfile';
import { useServices } from '@/services/ServicesContext';

import { PermissionNotice } from './PermissionNotice';
import { usePushPermission } from '../hooks/usePermissions';

const INTERVALS_MIN = [30, 60, 90, 120, 180, 240];

interface ReminderSettingsProps {
  title: string;
  /** More rows for the same group. */
  children?: ReactNode;
}

export function ReminderSettings({ title, children }: ReminderSettingsProps): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();
  const { waterRemindersEnabled: isEnabled, reminderIntervalMin } = useProfile();
  const changeProfile = useChangeProfile();
  const permission = usePushPermission();
  const [isChoosingInterval, setIsChoosingInterval] = useState(false);

  const formatInterval = (minutes: number): string =>
    minutes % 60 === 0
      ? t('trackers.reminders.hours', { count: minutes / 60 })
      : t('trackers.reminders.minutes', { count: minutes });

  async function setEnabled(waterRemindersEnabled: boolean): Promise<void> {
    if (waterRemindersEnabled) await permission.request();
    await changeProfile({ waterRemindersEnabled });
  }

  function selectInterval(minutes: number): void {
    setIsChoosingInterval(false);
    void changeProfile({ reminderIntervalMin: minutes });
  }

  return (
    <>
      <SettingGroup title={title}>
        <SettingRow
          icon={Bell}
          tone="water"
          label={t('trackers.reminders.switch')}
          description={t('trackers.reminders.description')}
          checked={isEnabled}
          onCheckedChange={setEnabled}
        />
        {isEnabled && (
          <SettingRow
            icon={Clock}
            tone="water"
            label={t('trackers.reminders.interval')}
            value={formatInterval(reminderIntervalMin)}
            onPress={() => setIsChoosingInterval(true)}
          />
        )}
        {children}
      </SettingGroup>
      {isEnabled && (
        <PermissionNotice
          permission={permission}
          message={t('trackers.reminders.blocked')}
          requestLabel={t('trackers.reminders.allow')}
          openSettings={push.openSettings}
        />
      )}
      <BottomSheet
        visible={isChoosingInterval}
        title={t('trackers.reminders.interval')}
        onClose={() => setIsChoosingInterval(false)}
      >
        {INTERVALS_MIN.map((minutes) => (
          <OptionCard
            key={minutes}
            title={formatInterval(minutes)}
            selected={minutes === reminderIntervalMin}
            onPress={() => selectInterval(minutes)}
          />
        ))}
      </BottomSheet>
    </>
  );
}
