import Constants from 'expo-constants';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingGroup } from '@/components/SettingGroup';
import { SettingRow } from '@/components/SettingRow';
import { useContactSupport } from '@/hooks/useContactSupport';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/types';
import { SyncNotice } from '@/screens/Status/SyncNotice';
import { TrackerSettingsGroup } from '@/screens/Trackers/components/TrackerSettingsGroup';

import { MembershipCards } from './components/MembershipCards';
import { ProfileCard } from './components/ProfileCard';
import { ProfileGroups } from './components/ProfileGroups';
import { SignOutRow } from './components/SignOutRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const contactSupport = useContactSupport();
  const isAdmin = useUser()?.role === 'admin';

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <SyncNotice />
      <ProfileCard />
      <MembershipCards />
      {isAdmin && (
        <SettingGroup>
          <SettingRow
            icon={Megaphone}
            tone="primary"
            label={t('settings.admin')}
            description={t('settings.adminDescription')}
            onPress={() => navigation.navigate('Admin')}
          />
        </SettingGroup>
      )}
      <ProfileGroups />
      <TrackerSettingsGroup />
      <SettingGroup title={t('settings.groups.support')}>
        <SettingRow
          icon={UserX}
          label={t('settings.blockedMembers')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
        <SettingRow
          icon={Download}
          label={t('settings.export.label')}
          onPress={() => navigation.navigate('Export')}
        />
        <SettingRow
          icon={ShieldCheck}
          label={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SettingRow
          icon={FileText}
          label={t('legal.terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <SettingRow icon={LifeBuoy} label={t('legal.contact')} onPress={contactSupport} />
      </SettingGroup>
      <SettingGroup>
        <SignOutRow />
        <SettingRow
          icon={Trash}
          label={t('settings.delete.label')}
          destructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingGroup>
      <AppText variant="caption" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </Screen>
  );
}
