import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';

interface PackageAccessBadgeProps {
  access: 'owned' | 'included';
}

const APPEARANCE = {
  owned: { icon: Check, tone: 'success' },
  included: { icon: Crown, tone: 'primary' },
} as const;

export function PackageAccessBadge({ access }: PackageAccessBadgeProps): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`billing.packages.${access}`)} {...APPEARANCE[access]} />;
}
