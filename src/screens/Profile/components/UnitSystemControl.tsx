import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';
import type { UnitSystem } from '@/utils/units';

const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

interface UnitSystemControlProps {
  value: UnitSystem;
  onChange: (unitSystem: UnitSystem) => void;
}

export function UnitSystemControl({ value, onChange }: UnitSystemControlProps): ReactNode {
  const { t } = useTranslation();
  const options = UNIT_SYSTEMS.map((unitSystem) => ({
    value: unitSystem,
    label: t(`onboarding.units.${unitSystem}`),
  }));
  return (
    <SegmentedControl
      label={t('onboarding.units.label')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
