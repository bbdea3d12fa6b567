import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Candy from 'lucide-react-native/icons/candy';
import Carrot from 'lucide-react-native/icons/carrot';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Fish from 'lucide-react-native/icons/fish';
import Milk from 'lucide-react-native/icons/milk';
import Soup from 'lucide-react-native/icons/soup';
import Utensils from 'lucide-react-native/icons/utensils';
import Wheat from 'lucide-react-native/icons/wheat';

import type { FoodGroup } from '@/api/generated';
import type { Tone } from '@/constants/colors';
import type { FoodItem } from '@/utils/food/foodItem';

interface FoodIcon {
  icon: LucideIcon;
  tone: Tone;
}

const ICONS_BY_GROUP: Record<FoodGroup, FoodIcon> = {
  bakery: { icon: Croissant, tone: 'carbs' },
  dairy_and_eggs: { icon: Milk, tone: 'primary' },
  dishes: { icon: Soup, tone: 'fat' },
  drinks: { icon: CupSoda, tone: 'water' },
  fish: { icon: Fish, tone: 'water' },
  fruit_and_nuts: { icon: Apple, tone: 'success' },
  grains_and_pulses: { icon: Wheat, tone: 'carbs' },
  meat: { icon: Drumstick, tone: 'protein' },
  snacks_and_sweets: { icon: Candy, tone: 'fasting' },
  store_cupboard: { icon: Utensils, tone: 'neutral' },
  vegetables: { icon: Carrot, tone: 'success' },
  other: { icon: Utensils, tone: 'neutral' },
};

export function getFoodIcon({ recipeId, foodGroup }: FoodItem): FoodIcon {
  return recipeId ? { icon: ChefHat, tone: 'primary' } : ICONS_BY_GROUP[foodGroup ?? 'other'];
}
