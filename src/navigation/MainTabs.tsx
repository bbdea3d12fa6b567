import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { CommunityScreen } from '@/screens/Community/CommunityScreen';
import { FoodScreen } from '@/screens/Food/FoodScreen';
import { PlanScreen } from '@/screens/Plan/PlanScreen';
import { TodayScreen } from '@/screens/Today/TodayScreen';
import { WalkBannerLayout } from '@/screens/Walk/components/WalkBannerLayout';
import { WalkScreen } from '@/screens/Walk/WalkScreen';

import { MemberEffects } from './MemberEffects';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function MainTabs(): ReactNode {
  return (
    <WalkBannerLayout>
      <MemberEffects />
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="Plan" component={PlanScreen} />
        <Tab.Screen name="Food" component={FoodScreen} />
        <Tab.Screen name="Walk" component={WalkScreen} />
        <Tab.Screen name="Community" component={CommunityScreen} />
      </Tab.Navigator>
    </WalkBannerLayout>
  );
}
