import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingRow } from '@/components/SettingRow';
import { useProfile } from '@/hooks/useProfile';
import { useChangeProfile } from '@/screens/Settings/hooks/useChangeProfile';
import { useServices } from '@/services/ServicesContext';

import { PermissionNotice } from './PermissionNotice';
import { ReminderSettings } from './ReminderSettings';
import { useHealthPermission } from '../hooks/usePermissions';

export function TrackerSettingsGroup(): ReactNode {
  const { t } = useTranslation();
  const { healthStore } = useServices();
  const { healthSync } = useProfile();
  const changeProfile = useChangeProfile();
  const permission = useHealthPermission();
  const store = t(`trackers.health.${healthStore.name}`);

  async function setHealthSync(isEnabled: boolean): Promise<void> {
    if (!isEnabled || (await permission.request())) await changeProfile({ healthSync: isEnabled });
  }

  return (
    <>
      <ReminderSettings title={t('trackers.health.groupTitle')}>
        <SettingRow
          icon={HeartPulse}
          tone="protein"
          label={t('trackers.health.switch')}
          description={t('trackers.health.description', { store })}
          checked={healthSync}
          onCheckedChange={setHealthSync}
        />
      </ReminderSettings>
      {(healthSync || permission.wasRefused) && (
        <PermissionNotice
          permission={permission}
          message={t('trackers.health.blocked', { store })}
          requestLabel={t('trackers.health.allow')}
          openSettings={healthStore.openSettings}
        />
      )}
    </>
  );
}
