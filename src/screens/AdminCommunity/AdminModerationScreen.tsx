import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useSocketEvents } from '@/screens/Community/hooks/useSocketEvents';

import { ReportQueue } from './components/ReportQueue';
import { SuspendedMembers } from './components/SuspendedMembers';

const SECTIONS = ['reports', 'suspended'] as const;

export function AdminModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('reports');
  useSocketEvents();

  const header = (
    <SegmentedControl
      label={t('community.moderation.title')}
      options={SECTIONS.map((value) => ({ value, label: t(`community.moderation.${value}`) }))}
      value={section}
      onChange={setSection}
    />
  );
  return (
    <Screen header={<ScreenHeader title={t('community.moderation.title')} />} scroll={false} padded={false}>
      {section === 'reports' ? <ReportQueue header={header} /> : <SuspendedMembers header={header} />}
    </Screen>
  );
}
