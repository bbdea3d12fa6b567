import { format } from 'date-fns/format';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type CommunityProfile, useFollowMemberMutation, useUnfollowMemberMutation } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { StatRow } from '@/components/StatRow';
import { spacing } from '@/constants/layout';
import { useMember } from '@/session/hooks';
import { formatNumber } from '@/utils/numbers';

import { useRequestToast } from '../hooks/useRequestToast';

export function MemberHeader({ profile }: { profile: CommunityProfile }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useMember();
  const runRequest = useRequestToast();
  const [follow, followResult] = useFollowMemberMutation();
  const [unfollow, unfollowResult] = useUnfollowMemberMutation();
  const { id: memberId, isFollowed } = profile;

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={profile.displayName} imageUrl={profile.avatarUrl} size={80} />
        <AppText variant="statistic" role="heading" align="center" style={styles.name}>
          {profile.displayName}
        </AppText>
        {profile.isCoach && (
          <View>
            <Badge label={t('community.coach')} tone="primary" icon={BadgeCheck} />
          </View>
        )}
        <AppText variant="caption" align="center">
          {t('community.member.joined', { month: format(profile.joinedAt, 'MMMM yyyy') })}
        </AppText>
      </View>
      <StatRow
        items={[
          {
            label: t('community.member.posts', { count: profile.postCount }),
            value: formatNumber(profile.postCount),
          },
          {
            label: t('community.member.followers', { count: profile.followerCount }),
            value: formatNumber(profile.followerCount),
          },
          { label: t('community.member.following'), value: formatNumber(profile.followingCount) },
        ]}
      />
      {memberId !== userId && (
        <Button
          label={t(isFollowed ? 'community.member.following' : 'community.member.follow')}
          aria-label={t(isFollowed ? 'community.member.unfollow' : 'community.member.follow')}
          icon={isFollowed ? Check : UserPlus}
          variant={isFollowed ? 'tonal' : 'primary'}
          loading={followResult.isLoading || unfollowResult.isLoading}
          onPress={() => void runRequest(isFollowed ? unfollow({ memberId }) : follow({ memberId }))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingTop: spacing.xl },
  identity: { alignItems: 'center', gap: spacing.xs },
  name: { marginTop: spacing.xs },
});
