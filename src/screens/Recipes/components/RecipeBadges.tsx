import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Fish from 'lucide-react-native/icons/fish';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecipeNutrition } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { spacing } from '@/constants/layout';

interface RecipeBadgesProps {
  nutrition: RecipeNutrition;
  /** More badges, shown first. */
  children?: ReactNode;
}

export function RecipeBadges({ nutrition: { diet, isHighProtein }, children }: RecipeBadgesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {children}
      {diet === 'pescatarian' && <Badge icon={Fish} tone="water" label={t('recipes.diets.pescatarian')} />}
      {(diet === 'vegan' || diet === 'vegetarian') && (
        <Badge icon={Leaf} tone="success" label={t(`recipes.diets.${diet}`)} />
      )}
      {isHighProtein && <Badge icon={Dumbbell} tone="protein" label={t('recipes.highProtein')} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
