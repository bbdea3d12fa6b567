import Baby from 'lucide-react-native/icons/baby';
import Cake from 'lucide-react-native/icons/cake';
import Droplet from 'lucide-react-native/icons/droplet';
import Feather from 'lucide-react-native/icons/feather';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Mail from 'lucide-react-native/icons/mail';
import Ruler from 'lucide-react-native/icons/ruler';
import Sprout from 'lucide-react-native/icons/sprout';
import Target from 'lucide-react-native/icons/target';
import UserRound from 'lucide-react-native/icons/user-round';
import Weight from 'lucide-react-native/icons/weight';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SettingGroup } from '@/components/SettingGroup';
import { SettingRow } from '@/components/SettingRow';
import { spacing } from '@/constants/layout';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfile } from '@/hooks/useProfile';
import { useUser } from '@/hooks/useUser';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { UnitSystemControl } from '@/screens/Profile/components/UnitSystemControl';
import type { Question } from '@/screens/Profile/parseAnswer';
import { useCurrentWeightKg } from '@/screens/Trackers/hooks/useWeights';
import { WeightSheet } from '@/screens/Trackers/modals/WeightSheet';
import { formatNumber } from '@/utils/numbers';
import { formatHeight, formatVolume, formatWeight } from '@/utils/units';

import { useChangeProfile } from '../hooks/useChangeProfile';
import { AnswerSheet } from '../modals/AnswerSheet';

export function ProfileGroups(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const profile = useProfile();
  const user = useUser();
  const isOnline = useIsOnline();
  const weightKg = useCurrentWeightKg();
  const changeProfile = useChangeProfile();
  const [openQuestion, setOpenQuestion] = useState<Question | null>(null);
  const { unitSystem, kcalTarget } = profile;

  const getRowProps = (question: Question) => ({
    label: t(`onboarding.${question}.label`),
    onPress: () => setOpenQuestion(question),
  });

  return (
    <>
      <SettingGroup
        title={t('settings.groups.plan')}
        footer={t(isOnline ? 'settings.groups.planFooter' : 'settings.groups.planFooterOffline')}
      >
        <SettingRow
          icon={Target}
          tone="primary"
          value={t(`plan.goals.${profile.goal}`)}
          {...getRowProps('goal')}
        />
        <SettingRow
          icon={Sprout}
          tone="steps"
          value={t(`plan.levels.${profile.level}`)}
          {...getRowProps('level')}
        />
        <SettingRow
          icon={Feather}
          tone="fasting"
          label={t('onboarding.lowImpact.label')}
          description={t('onboarding.lowImpact.yes.description')}
          checked={profile.lowImpact}
          onCheckedChange={(lowImpact) => void changeProfile({ lowImpact })}
        />
      </SettingGroup>
      <SettingGroup title={t('settings.groups.targets')} footer={t('settings.groups.targetsFooter')}>
        <SettingRow
          icon={Flame}
          tone="carbs"
          value={t('onboarding.calories.value', { kcal: formatNumber(kcalTarget) })}
          {...getRowProps('calories')}
        />
        <SettingRow
          icon={Droplet}
          tone="water"
          value={formatVolume(profile.waterTargetMl, unitSystem)}
          {...getRowProps('water')}
        />
      </SettingGroup>
      <SettingGroup title={t('settings.groups.body')}>
        <View style={styles.units}>
          <UnitSystemControl
            value={unitSystem}
            onChange={(value) => void changeProfile({ unitSystem: value })}
          />
        </View>
        <SettingRow
          icon={Ruler}
          value={formatHeight(profile.heightCm, unitSystem)}
          {...getRowProps('height')}
        />
        <SettingRow icon={Weight} value={formatWeight(weightKg, unitSystem)} {...getRowProps('weight')} />
        <SettingRow
          icon={Flag}
          value={formatWeight(profile.targetWeightKg, unitSystem)}
          {...getRowProps('targetWeight')}
        />
        <SettingRow icon={Cake} value={String(profile.birthYear)} {...getRowProps('birthYear')} />
        <SettingRow
          icon={Baby}
          value={t(profile.isPregnantOrBreastfeeding ? 'settings.yes' : 'settings.no')}
          {...getRowProps('pregnancy')}
        />
      </SettingGroup>
      <SettingGroup title={t('settings.groups.account')}>
        <SettingRow icon={UserRound} value={profile.displayName} {...getRowProps('name')} />
        <SettingRow
          icon={Mail}
          label={t('settings.email')}
          description={user?.email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
      </SettingGroup>
      {openQuestion === 'weight' && <WeightSheet onClose={() => setOpenQuestion(null)} />}
      {openQuestion && openQuestion !== 'weight' && (
        <AnswerSheet question={openQuestion} onClose={() => setOpenQuestion(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  units: { paddingVertical: spacing.md },
});
