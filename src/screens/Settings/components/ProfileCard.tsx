import { format } from 'date-fns/format';
import Camera from 'lucide-react-native/icons/camera';
import Image from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ActionSheet } from '@/components/ActionSheet';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Touchable } from '@/components/Touchable';
import { colors, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useProfile } from '@/hooks/useProfile';
import { useUser } from '@/hooks/useUser';

import { useAvatar } from '../hooks/useAvatar';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { displayName, avatarUrl } = useProfile();
  const user = useUser();
  const { choosePhoto, removePhoto, isSaving } = useAvatar();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t('settings.photo.change')}
        aria-busy={isSaving}
        disabled={isSaving}
        onPress={avatarUrl ? () => setIsSheetOpen(true) : choosePhoto}
      >
        <Avatar name={displayName} imageUrl={avatarUrl} size={84} tone="primary" />
        <View aria-hidden style={styles.cameraBadge}>
          {isSaving ? <ActivityIndicator color={colors.primary} /> : <Camera size={15} color={colors.body} />}
        </View>
      </Touchable>
      <View>
        <AppText variant="title" align="center">
          {displayName}
        </AppText>
        {user && (
          <AppText variant="small" align="center">
            {t('settings.memberSince', { month: format(user.createdAt, 'MMMM yyyy') })}
          </AppText>
        )}
      </View>
      <ActionSheet
        visible={isSheetOpen}
        title={t('settings.photo.title')}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          { label: t('settings.photo.choose'), icon: Image, onPress: choosePhoto },
          { label: t('settings.photo.remove'), icon: Trash, destructive: true, onPress: removePhoto },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  cameraBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
});
