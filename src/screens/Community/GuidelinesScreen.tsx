import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { GuidelineList } from './components/GuidelineList';

export function GuidelinesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('community.guidelines.title')} />}>
      <Card>
        <GuidelineList />
      </Card>
    </Screen>
  );
}
