import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { FeedPost } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { formatNumber } from '@/utils/numbers';

import { useToggleLike } from '../hooks/useToggleLike';

export function LikeButton({ post, style }: { post: FeedPost; style: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const toggleLike = useToggleLike();
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const heartColor = post.isLiked ? colors.proteinText : colors.body;

  // The tap starts the animation, rather than `isLiked`, which also changes when a row is recycled.
  function handlePress(): void {
    if (!post.isLiked) scale.set(withSequence(withTiming(1.35, { duration: 110 }), withTiming(1)));
    toggleLike(post);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={post.isLiked}
      aria-label={t('community.post.like', { count: post.likeCount })}
      onPress={handlePress}
      style={style}
    >
      <Animated.View style={heartStyle}>
        <Heart size={21} color={heartColor} fill={post.isLiked ? heartColor : 'none'} />
      </Animated.View>
      <AppText variant="smallStrong" color="body">
        {formatNumber(post.likeCount)}
      </AppText>
    </Touchable>
  );
}
