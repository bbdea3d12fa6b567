import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetPointsQuery } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { ScreenTitle } from '@/components/ScreenTitle';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/layout';
import { useClockValue, useToday } from '@/hooks/useClock';
import { useProfile } from '@/hooks/useProfile';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { formatLocalDate } from '@/utils/dates';
import { formatNumber } from '@/utils/numbers';
import { countCharacters, getFirstName } from '@/utils/text';

// A longer name is truncated beside the points and the avatar on a 360-point screen.
const MAX_GREETED_NAME_LENGTH = 12;

function getPartOfDay(now: Date): 'morning' | 'afternoon' | 'evening' {
  if (now.getHours() < 12) return 'morning';
  return now.getHours() < 18 ? 'afternoon' : 'evening';
}

export function TodayHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const today = useToday();
  const partOfDay = useClockValue(getPartOfDay, 60_000);
  const { avatarUrl, displayName } = useProfile();
  const balance = useGetPointsQuery().data?.balance;
  const name = getFirstName(displayName);
  const greetingKey = countCharacters(name) > MAX_GREETED_NAME_LENGTH ? 'greetingWithoutName' : 'greeting';

  return (
    <ScreenTitle
      eyebrow={formatLocalDate(today, 'EEEE d MMMM')}
      title={t(`today.${greetingKey}.${partOfDay}`, { name })}
      action={
        <View style={styles.actions}>
          {balance !== undefined && (
            <Touchable
              aria-label={t('today.points', { count: balance })}
              onPress={() => navigation.navigate('Points')}
              style={styles.target}
            >
              <View style={styles.points}>
                <Star size={16} color={colors.points} fill={colors.warning} />
                <AppText variant="bodyStrong" color="pointsText" maxFontSizeMultiplier={1.3}>
                  {formatNumber(balance)}
                </AppText>
              </View>
            </Touchable>
          )}
          <Touchable
            aria-label={t('today.profile')}
            onPress={() => navigation.navigate('Settings')}
            style={styles.target}
          >
            <Avatar name={displayName} imageUrl={avatarUrl} tone="primary" />
          </Touchable>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  target: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  points: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.full,
    backgroundColor: colors.pointsTint,
  },
});
