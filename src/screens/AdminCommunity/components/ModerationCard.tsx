import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ModerationItem } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { AuthorRow } from '@/screens/Community/components/AuthorRow';
import { PostPhoto } from '@/screens/Community/components/PostPhoto';
import { useModerateContent } from '@/screens/Community/hooks/useModerateContent';
import { REPORT_REASONS } from '@/screens/Community/modals/ReportSheet';

import { ActionRow, type RowAction } from './ActionRow';

interface ModerationCardProps {
  item: ModerationItem;
  onRemove: () => void;
  onOpenMenu: () => void;
}

export function ModerationCard({ item, onRemove, onOpenMenu }: ModerationCardProps): ReactNode {
  const { t } = useTranslation();
  const moderateContent = useModerateContent();

  function describeReason(reason: string): string {
    const knownReason = REPORT_REASONS.find((candidate) => candidate === reason);
    return knownReason ? t(`community.report.reasons.${knownReason}`) : reason;
  }

  const hideAction: RowAction = {
    label: t('community.moderation.hide'),
    tone: 'neutral',
    onPress: () => void moderateContent(item, 'hide'),
  };
  return (
    <Card style={styles.card} testID={`moderation-${item.id}`}>
      <AuthorRow author={item.author} createdAt={item.createdAt} onOpenMenu={onOpenMenu} />
      <View style={styles.badges}>
        <Badge label={t(`community.menu.title.${item.type}`)} />
        {item.hidden && <Badge label={t('community.moderation.hidden')} tone="warning" icon={EyeOff} />}
        {item.isAuthorSuspended && <Badge label={t('community.moderation.suspended')} tone="destructive" />}
      </View>
      {item.text ? <AppText>{item.text}</AppText> : null}
      {item.photoUrl ? (
        <PostPhoto uri={item.photoUrl} aspectRatio={item.photoAspectRatio} isUncropped />
      ) : null}
      {item.reasons.length > 0 && (
        <View style={styles.reasons}>
          {item.reasons.map(({ reason, count }) => (
            <View key={reason} style={styles.reason}>
              <Flag size={15} color={colors.destructiveText} />
              <AppText variant="small" color="body" style={styles.reasonText}>
                {describeReason(reason)}
              </AppText>
              <AppText variant="smallStrong">{t('community.moderation.reportCount', { count })}</AppText>
            </View>
          ))}
        </View>
      )}
      <ActionRow
        actions={[
          {
            label: t(item.hidden ? 'community.moderation.restore' : 'community.moderation.keep'),
            onPress: () => void moderateContent(item, 'restore'),
          },
          ...(item.hidden ? [] : [hideAction]),
          { label: t('common.remove'), tone: 'destructive', onPress: onRemove },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  reasons: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.screen },
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reasonText: { flex: 1 },
});
