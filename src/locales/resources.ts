import admin from './en/admin.json';
import adminVideos from './en/adminVideos.json';
import auth from './en/auth.json';
import billing from './en/billing.json';
import common from './en/common.json';
import community from './en/community.json';
import dates from './en/dates.json';
import food from './en/food.json';
import legal from './en/legal.json';
import library from './en/library.json';
import onboarding from './en/onboarding.json';
import plan from './en/plan.json';
import player from './en/player.json';
import recipes from './en/recipes.json';
import settings from './en/settings.json';
import sync from './en/sync.json';
import today from './en/today.json';
import trackers from './en/trackers.json';
import walks from './en/walks.json';

export const en = {
  admin,
  adminVideos,
  auth,
  billing,
  common,
  community,
  dates,
  food,
  legal,
  library,
  onboarding,
  plan,
  player,
  recipes,
  settings,
  sync,
  today,
  trackers,
  walks,
};
