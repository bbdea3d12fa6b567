import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenTitle } from '@/components/ScreenTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { spacing } from '@/constants/layout';
import type { PlanSection, TabParamList } from '@/navigation/types';

const SECTIONS: PlanSection[] = ['days', 'library', 'packages'];

interface PlanTabHeaderProps {
  section: PlanSection;
  action?: ReactNode;
}

/** The title and the section switch that the Plan tab's three sections share. */
export function PlanTabHeader({ section, action }: PlanTabHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Plan'>>();
  return (
    <>
      <ScreenTitle title={t(`plan.titles.${section}`)} action={action} />
      <View style={styles.sections}>
        <SegmentedControl
          label={t('plan.sections.label')}
          options={SECTIONS.map((value) => ({ value, label: t(`plan.sections.${value}`) }))}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
