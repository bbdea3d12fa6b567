import Download from 'lucide-react-native/icons/download';
import Image from 'lucide-react-native/icons/image';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/apiError';
import { Button } from '@/components/Button';
import { Heading } from '@/components/Heading';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { useExport } from './hooks/useExport';
import { useUnsyncedCount } from './hooks/useUnsyncedCount';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const unsyncedCount = useUnsyncedCount();
  const { exportData, isExporting, error } = useExport();

  const footer = (
    <>
      {error ? <Notice variant="error" message={describeError(error)} /> : null}
      <Button
        label={t(isExporting ? 'settings.export.preparing' : 'settings.export.start')}
        icon={Download}
        loading={isExporting}
        onPress={() => void exportData()}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <Heading title={t('settings.export.title')} subtitle={t('settings.export.subtitle')} />
      <ListCard>
        <ListRow icon={Table} tone="steps" {...t('settings.export.tables', { returnObjects: true })} />
        <ListRow icon={Route} tone="primary" {...t('settings.export.tracks', { returnObjects: true })} />
        <ListRow icon={Image} tone="protein" {...t('settings.export.photos', { returnObjects: true })} />
      </ListCard>
      <Notice icon={ShieldCheck} message={t('settings.export.caution')} />
      {unsyncedCount > 0 && (
        <Notice variant="warning" message={t('settings.export.unsynced', { count: unsyncedCount })} />
      )}
    </Screen>
  );
}
