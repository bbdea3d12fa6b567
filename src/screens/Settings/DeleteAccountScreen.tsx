import CalendarX from 'lucide-react-native/icons/calendar-x';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import StarOff from 'lucide-react-native/icons/star-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/apiError';
import { useDeleteAccountMutation } from '@/api/generated';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Heading } from '@/components/Heading';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';
import { useSessionManager } from '@/session/hooks';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const sessions = useSessionManager();
  const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAndErase() {
    const result = await deleteAccount();
    if (result.error) setIsConfirming(false);
    else await sessions.eraseMember();
  }

  const footer = (
    <>
      {error ? <Notice variant="error" message={describeError(error)} /> : null}
      <Button
        label={t('settings.delete.start')}
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <Heading title={t('settings.delete.title')} subtitle={t('settings.delete.subtitle')} />
      <Notice
        variant="warning"
        title={t('settings.delete.subscriptionTitle')}
        message={t('settings.delete.subscription')}
      />
      <ListCard>
        <ListRow icon={CalendarX} {...t('settings.delete.records', { returnObjects: true })} />
        <ListRow icon={MessageCircleOff} {...t('settings.delete.community', { returnObjects: true })} />
        <ListRow icon={StarOff} {...t('settings.delete.purchases', { returnObjects: true })} />
      </ListCard>
      <Button
        label={t('settings.delete.exportFirst')}
        variant="ghost"
        onPress={() => navigation.navigate('Export')}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('settings.delete.confirmTitle')}
        message={t('settings.delete.confirmMessage')}
        confirmLabel={t('settings.delete.confirm')}
        destructive
        loading={isLoading}
        onConfirm={() => void deleteAndErase()}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
