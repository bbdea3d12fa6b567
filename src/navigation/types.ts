import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from './routes/account';
import type { AdminParamList } from './routes/admin';
import type { BillingParamList } from './routes/billing';
import type { CommunityParamList } from './routes/community';
import type { FoodParamList } from './routes/food';
import type { LibraryParamList } from './routes/library';
import type { RecipesParamList } from './routes/recipes';
import type { TrackersParamList } from './routes/trackers';
import type { WalksParamList } from './routes/walks';
import type { WorkoutParamList } from './routes/workout';

export type PlanSection = 'days' | 'library' | 'packages';

export type TabParamList = {
  Today: undefined;
  Plan: { section: PlanSection } | undefined;
  Food: undefined;
  Walk: undefined;
  /** A new `postedAtMs` scrolls the feed to the post that she has just written. */
  Community: { postedAtMs: number } | undefined;
};

export type RootStackParamList = {
  Main: NavigatorScreenParams<TabParamList> | undefined;
  Launch: undefined;
  Onboarding: undefined;
  SyncIssues: undefined;
} & AccountParamList &
  AdminParamList &
  BillingParamList &
  CommunityParamList &
  FoodParamList &
  LibraryParamList &
  RecipesParamList &
  TrackersParamList &
  WalksParamList &
  WorkoutParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
