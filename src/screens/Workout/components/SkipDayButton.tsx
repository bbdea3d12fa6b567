import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PlanDay } from '@/api/generated';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { usePlanActions } from '@/screens/Plan/hooks/usePlanActions';

interface SkipDayButtonProps {
  day: PlanDay;
  style: StyleProp<ViewStyle>;
}

export function SkipDayButton({ day, style }: SkipDayButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { skipDay } = usePlanActions();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmSkip(): Promise<void> {
    setIsConfirming(false);
    if (await skipDay(day)) navigation.goBack();
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('plan.skip')}
        onPress={() => setIsConfirming(true)}
        style={style}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('plan.skipTitle', { day: day.dayIndex })}
        message={t('plan.skipMessage')}
        confirmLabel={t('common.skip')}
        onConfirm={() => void confirmSkip()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
