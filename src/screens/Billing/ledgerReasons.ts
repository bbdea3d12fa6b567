import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Package from 'lucide-react-native/icons/package';
import Star from 'lucide-react-native/icons/star';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { LedgerReason } from '@/api/generated';
import type { Tone } from '@/constants/colors';

export const REASON_APPEARANCE: Record<LedgerReason, { icon: LucideIcon; tone: Tone }> = {
  workout: { icon: Dumbbell, tone: 'primary' },
  walk: { icon: Footprints, tone: 'steps' },
  streak: { icon: Flame, tone: 'points' },
  purchase: { icon: Star, tone: 'points' },
  redeem: { icon: Package, tone: 'fasting' },
  refund: { icon: Undo2, tone: 'neutral' },
};
