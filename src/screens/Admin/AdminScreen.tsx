import ChefHat from 'lucide-react-native/icons/chef-hat';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Package from 'lucide-react-native/icons/package';
import Radio from 'lucide-react-native/icons/radio';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import type { ScreenProps } from '@/navigation/types';

const GROUPS = [
  {
    name: 'content',
    tools: [
      { route: 'AdminVideos', icon: Clapperboard, tone: 'primary' },
      { route: 'AdminPackages', icon: Package, tone: 'points' },
      { route: 'AdminRecipes', icon: ChefHat, tone: 'fat' },
    ],
  },
  {
    name: 'community',
    tools: [
      { route: 'AdminLiveSessions', icon: Radio, tone: 'protein' },
      { route: 'AdminModeration', icon: ShieldCheck, tone: 'fasting' },
    ],
  },
] as const;

export function AdminScreen({ navigation }: ScreenProps<'Admin'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('admin.title')} />}>
      {GROUPS.flatMap(({ name, tools }) => [
        <SectionHeader key={`${name}Header`} title={t(`admin.${name}`)} />,
        <ListCard key={name}>
          {tools.map(({ route, icon, tone }) => (
            <ListRow
              key={route}
              icon={icon}
              tone={tone}
              title={t(`admin.${route}.title`)}
              subtitle={t(`admin.${route}.description`)}
              chevron
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </ListCard>,
      ])}
    </Screen>
  );
}
