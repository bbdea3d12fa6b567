import ChefHat from 'lucide-react-native/icons/chef-hat';
import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';

interface NoRecipesProps {
  reason: 'matches' | 'favourites' | 'target';
  onShowAll: () => void;
}

const ICONS = { matches: SearchX, favourites: Heart, target: ChefHat };

export function NoRecipes({ reason, onShowAll }: NoRecipesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`recipes.empty.${reason}Title`)}
      message={t(`recipes.empty.${reason}Message`)}
      actionLabel={t('recipes.showAll')}
      onAction={onShowAll}
    />
  );
}
