import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/apiError';
import { type ProfilePatch, useUpdateProfileMutation } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SettingGroup } from '@/components/SettingGroup';
import { SettingRow } from '@/components/SettingRow';
import { useToast } from '@/components/ToastProvider';
import { useProfile } from '@/hooks/useProfile';
import { useMember } from '@/session/hooks';
import { LEVELS } from '@/utils/levelSuggestion';

import { GoalPicker } from '../components/GoalPicker';

interface AdjustPlanSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function AdjustPlanSheet({ visible, onClose }: AdjustPlanSheetProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useMember();
  const { showToast } = useToast();
  const [profilePatch, setProfilePatch] = useState<ProfilePatch>({});
  const [isSaving, setIsSaving] = useState(false);
  const profile = useProfile();
  const { goal, level, lowImpact } = { ...profile, ...profilePatch };
  const [updateProfile, { error, reset }] = useUpdateProfileMutation();
  const hasChanges = goal !== profile.goal || level !== profile.level || lowImpact !== profile.lowImpact;
  const change = (fields: ProfilePatch): void => setProfilePatch({ ...profilePatch, ...fields });

  function close(): void {
    setProfilePatch({});
    reset();
    onClose();
  }

  async function save(): Promise<void> {
    setIsSaving(true);
    // Days finished offline must reach the server first, or it would replace them.
    await outbox.flush();
    const result = await updateProfile({ profilePatch });
    setIsSaving(false);
    if (result.error) return;
    close();
    showToast({ message: t('plan.adjust.saved') });
  }

  return (
    <BottomSheet
      visible={visible}
      title={t('plan.adjust.title')}
      isDirty={hasChanges}
      onClose={close}
      footer={
        <Button
          label={t('plan.adjust.save')}
          loading={isSaving}
          disabled={!hasChanges}
          onPress={() => void save()}
        />
      }
    >
      {error && <Notice variant="error" message={describeError(error)} />}
      <AppText variant="label">{t('plan.adjust.goal')}</AppText>
      <GoalPicker value={goal} onChange={(value) => change({ goal: value })} />
      <AppText variant="label">{t('plan.adjust.level')}</AppText>
      <SegmentedControl
        label={t('plan.adjust.level')}
        options={LEVELS.map((value) => ({ value, label: t(`plan.levels.${value}`) }))}
        value={level}
        onChange={(value) => change({ level: value })}
      />
      <SettingGroup footer={t('plan.adjust.note')}>
        <SettingRow
          label={t('plan.adjust.lowImpact')}
          description={t('plan.adjust.lowImpactDescription')}
          checked={lowImpact}
          onCheckedChange={(value) => change({ lowImpact: value })}
        />
      </SettingGroup>
    </BottomSheet>
  );
}
