import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Chip } from '@/components/Chip';
import { colors } from '@/constants/colors';

import type { DevContext } from '../DevContext';
import { BillingSection } from './BillingSection';
import { FoodSection } from './FoodSection';
import { PanelGroup } from './PanelGroup';
import { SettingChips } from './SettingChips';
import { TrackersSection } from './TrackersSection';
import { WalksSection } from './WalksSection';
import { clockOffsetSetting, networkSetting, permissionSetting } from '../settings/general';

export type TestLogin = 'free' | 'premium' | 'coach';

const LOGIN_LABELS: [TestLogin, string][] = [
  ['free', 'Free member'],
  ['premium', 'Premium member'],
  ['coach', 'Coach'],
];

interface DevPanelProps {
  context: DevContext;
  onSignIn: (login: TestLogin) => Promise<void>;
}

export function DevPanel({ context, onSignIn }: DevPanelProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const { settings, http } = context;

  // The app keeps its clock offset across restarts and the server does not, so it is sent again.
  useEffect(() => {
    const offsetMs = settings.get(clockOffsetSetting);
    if (offsetMs !== 0) void http.put('/dev/clock', { offsetMs });
  }, [http, settings]);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev panel"
        hitSlop={12}
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <Wrench size={12} color={colors.card} />
      </Pressable>
      <BottomSheet visible={isOpen} title="Dev panel" onClose={close}>
        <PanelGroup title="Test login">
          {LOGIN_LABELS.map(([login, label]) => (
            <Chip key={login} label={label} onPress={() => void onSignIn(login).then(close)} />
          ))}
        </PanelGroup>
        <SettingChips
          settings={settings}
          setting={clockOffsetSetting}
          onChange={(offsetMs) => void http.put('/dev/clock', { offsetMs })}
        />
        <SettingChips settings={settings} setting={networkSetting} />
        <SettingChips settings={settings} setting={permissionSetting} />
        <BillingSection context={context} />
        <FoodSection context={context} />
        <TrackersSection context={context} />
        <WalksSection context={context} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    paddingVertical: 14,
    paddingHorizontal: 2,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: colors.secondary,
  },
});
