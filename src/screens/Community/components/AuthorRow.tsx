import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CommunityMember } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/layout';
import { useNow } from '@/hooks/useClock';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { AGE_REFRESH_INTERVAL_MS, formatAge } from '@/utils/community/times';

interface AuthorRowProps {
  author: CommunityMember;
  createdAt: string;
  avatarSize?: number;
  onOpenMenu: () => void;
}

export function AuthorRow({ author, createdAt, avatarSize, onOpenMenu }: AuthorRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  return (
    <View style={styles.row}>
      <Touchable
        style={styles.author}
        onPress={() => navigation.navigate('MemberProfile', { memberId: author.id })}
      >
        <Avatar name={author.displayName} imageUrl={author.avatarUrl} size={avatarSize} />
        <View style={styles.text}>
          <View style={styles.nameRow}>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {author.displayName}
            </AppText>
            {author.isCoach && <Badge label={t('community.coach')} tone="primary" icon={BadgeCheck} />}
          </View>
          <AppText variant="caption">{formatAge(new Date(createdAt), now)}</AppText>
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        color="secondary"
        label={t('community.menu.open', { name: author.displayName })}
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  author: { flex: 1, minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1 },
  menuButton: { marginRight: -spacing.sm },
});
