import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { subYears } from 'date-fns/subYears';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { NumberField } from '@/components/NumberField';
import { useToast } from '@/components/ToastProvider';
import { spacing } from '@/constants/layout';
import { useProfile } from '@/hooks/useProfile';
import { useSave } from '@/hooks/useSave';
import { useAnswerForm } from '@/screens/Profile/useAnswerForm';
import { useMember } from '@/session/hooks';
import { logWeight } from '@/trackers/weights';
import { toLocalDate } from '@/utils/dates';
import { formatWeight, getUnitLabels } from '@/utils/units';

import { useCurrentWeightKg } from '../hooks/useWeights';

const MAX_BACKDATE_YEARS = 10;

export function WeightSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const { clock, haptics, DateTimeInput } = member.services;
  const { showToast } = useToast();
  const save = useSave();
  const profile = useProfile();
  const [chosenAt, setChosenAt] = useState(() => clock.now());
  const [saveState, setSaveState] = useState<'idle' | 'saving' | 'failed'>('idle');

  async function saveWeight(weightKg: number): Promise<void> {
    const now = clock.now();
    setSaveState('saving');
    const at = toLocalDate(chosenAt) < toLocalDate(now) ? chosenAt : now;
    if (!(await save(logWeight(member, weightKg, at)))) return setSaveState('failed');
    haptics.play('tap');
    onClose();
    showToast({
      message: t('trackers.weight.logged', { weight: formatWeight(weightKg, profile.unitSystem) }),
    });
  }

  const answers = { ...profile, weightKg: useCurrentWeightKg() };
  const form = useAnswerForm('weight', answers, ({ weightKg }) => weightKg && saveWeight(weightKg));

  return (
    <BottomSheet
      visible
      title={t('trackers.weight.log')}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} loading={saveState === 'saving'} onPress={form.submit} />}
    >
      <NumberField
        autoFocus
        selectTextOnFocus
        decimal
        label={t('trackers.weight.title')}
        unit={getUnitLabels(profile.unitSystem).weight}
        value={form.draft.weight}
        error={form.error ?? undefined}
        onChangeText={(weight) => form.updateDraft({ weight })}
        onSubmitEditing={form.submit}
      />
      <View style={styles.dateRow}>
        <AppText variant="bodyStrong">{t('trackers.weight.date')}</AppText>
        <DateTimeInput
          mode="date"
          label={t('trackers.weight.date')}
          value={chosenAt}
          minimumDate={startOfDay(subYears(clock.now(), MAX_BACKDATE_YEARS))}
          maximumDate={endOfDay(clock.now())}
          onChange={setChosenAt}
        />
      </View>
      {saveState === 'failed' && <Notice variant="error" message={t('sync.saveFailed')} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  dateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
