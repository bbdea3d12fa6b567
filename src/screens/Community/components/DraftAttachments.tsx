import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { spacing } from '@/constants/layout';
import type { PostDraft } from '@/utils/community/postDraft';

import { AchievementTile } from './AchievementTile';
import { DraftPhoto } from './PostPhoto';

interface DraftAttachmentsProps {
  draft: PostDraft;
  onRemovePhoto: () => void;
  onRemoveAchievement: () => void;
}

/** The draft's achievement and photo, each with a button that removes it. */
export function DraftAttachments({
  draft,
  onRemovePhoto,
  onRemoveAchievement,
}: DraftAttachmentsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {draft.attachment && (
        <AchievementTile
          achievement={draft.attachment.preview}
          action={
            <IconButton
              icon={X}
              size={32}
              label={t('community.compose.removeAchievement')}
              onPress={onRemoveAchievement}
            />
          }
        />
      )}
      {draft.photo && (
        <View>
          <DraftPhoto photo={draft.photo} />
          <IconButton
            icon={X}
            size={32}
            variant="floating"
            label={t('community.compose.removePhoto')}
            onPress={onRemovePhoto}
            style={styles.removePhoto}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  removePhoto: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
