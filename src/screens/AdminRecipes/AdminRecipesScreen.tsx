import ChefHat from 'lucide-react-native/icons/chef-hat';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecipeSummary } from '@/api/generated';
import { useAdminRecipePagesInfiniteQuery } from '@/api/recipes';
import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { spacing } from '@/constants/layout';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { ScreenProps } from '@/navigation/types';
import { describeRecipe } from '@/utils/recipes/recipeText';

const PUBLISHED_BY_STATUS = { all: undefined, published: true, drafts: false };
const STATUSES = ['all', 'published', 'drafts'] as const;

export function AdminRecipesScreen({ navigation }: ScreenProps<'AdminRecipes'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('all');
  const query = useDebouncedValue(searchText.trim());
  const recipes = useAdminRecipePagesInfiniteQuery({ query, published: PUBLISHED_BY_STATUS[status] });
  const createRecipe = (): void => navigation.navigate('AdminRecipeEditor');

  function renderRecipe(recipe: RecipeSummary): ReactElement {
    return (
      <ListCard>
        <ListRow
          image={recipe.imageUrl}
          imageShape="wide"
          icon={ChefHat}
          eyebrow={t(`recipes.categories.${recipe.category}`)}
          title={recipe.title}
          subtitle={describeRecipe(recipe)}
          trailing={
            !recipe.isPublished && (
              <View>
                <Badge tone="warning" label={t('recipes.admin.draft')} />
              </View>
            )
          }
          chevron
          onPress={() => navigation.navigate('AdminRecipeEditor', { recipeId: recipe.id })}
        />
      </ListCard>
    );
  }

  const hasNoDrafts = status === 'drafts' && !query;
  const empty = (
    <EmptyState
      icon={hasNoDrafts ? ChefHat : SearchX}
      title={t(hasNoDrafts ? 'recipes.admin.noDraftsTitle' : 'recipes.empty.matchesTitle')}
      message={t(hasNoDrafts ? 'recipes.admin.noDraftsMessage' : 'recipes.empty.matchesMessage')}
      actionLabel={t('recipes.admin.newRecipe')}
      actionIcon={Plus}
      onAction={createRecipe}
    />
  );
  const newButton = (
    <IconButton icon={Plus} variant="tonal" label={t('recipes.admin.newRecipe')} onPress={createRecipe} />
  );

  return (
    <Screen
      scroll={false}
      padded={false}
      header={<ScreenHeader title={t('recipes.title')} action={newButton} />}
    >
      <View style={styles.controls}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('recipes.searchPlaceholder')}
        />
        <SegmentedControl
          label={t('recipes.admin.status')}
          options={STATUSES.map((value) => ({ value, label: t(`recipes.admin.statuses.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      <PagedList query={recipes} renderItem={renderRecipe} empty={empty} skeletonHeight={88} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
