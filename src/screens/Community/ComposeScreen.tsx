import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trophy from 'lucide-react-native/icons/trophy';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';
import { spacing } from '@/constants/layout';
import { useProfile } from '@/hooks/useProfile';
import { useSave } from '@/hooks/useSave';
import type { ScreenProps } from '@/navigation/types';
import { useMember } from '@/session/hooks';
import { queueProfileChange } from '@/sync/areas/profile';
import { isTooLong, MAX_LENGTHS } from '@/utils/community/limits';
import { type DraftAttachment, isDraftEmpty } from '@/utils/community/postDraft';

import { AchievementTile } from './components/AchievementTile';
import { GuidelineList } from './components/GuidelineList';
import { DraftPhoto } from './components/PostPhoto';
import { useAchievements } from './hooks/useAchievements';
import { usePostDraft } from './hooks/usePostDraft';
import { AchievementSheet } from './modals/AchievementSheet';

export function ComposeScreen({ navigation, route }: ScreenProps<'Compose'>): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const save = useSave();
  const { acceptedGuidelines } = useProfile();
  const { draft, changeDraft, choosePhoto, removePhoto, queuePost } = usePostDraft();
  const achievements = useAchievements();
  const [sheet, setSheet] = useState<'achievement' | 'guidelines' | null>(null);
  const [isPosting, setIsPosting] = useState(false);

  const attach = ({ refId, preview }: DraftAttachment): void =>
    void changeDraft({ attachment: { refId, preview } });
  const requested = achievements.find(({ refId }) => refId === route.params?.attachment?.refId);
  const attachRequested = useEffectEvent(() => requested && attach(requested));
  useEffect(() => void attachRequested(), [requested?.refId]);

  function openSheet(name: typeof sheet): void {
    Keyboard.dismiss();
    setSheet(name);
  }

  async function publishPost(): Promise<void> {
    setSheet(null);
    setIsPosting(true);
    const hasAccepted =
      acceptedGuidelines || (await save(queueProfileChange(member, { acceptedGuidelines: true })));
    if (hasAccepted && (await queuePost())) {
      const postedAtMs = member.services.clock.now().getTime();
      navigation.popTo('Main', { screen: 'Community', params: { postedAtMs } });
    } else setIsPosting(false);
  }

  const isOverLimit = isTooLong(draft.text, 'post');
  const postButton = (
    <Button
      size="small"
      label={t('community.compose.post')}
      disabled={isDraftEmpty(draft) || isOverLimit}
      loading={isPosting}
      onPress={() => (acceptedGuidelines ? void publishPost() : openSheet('guidelines'))}
      style={styles.postButton}
    />
  );
  return (
    <Screen
      background="card"
      header={<ScreenHeader title={t('community.compose.title')} leading="close" action={postButton} />}
      footer={
        <View style={styles.tools}>
          <Button
            size="small"
            variant="tonal"
            icon={ImagePlus}
            label={t('community.compose.photo')}
            onPress={() => void choosePhoto()}
            style={styles.tool}
          />
          <Button
            size="small"
            variant="tonal"
            icon={Trophy}
            label={t('community.compose.achievement')}
            onPress={() => openSheet('achievement')}
            style={styles.tool}
          />
        </View>
      }
    >
      <TextField
        label={t('community.compose.label')}
        placeholder={t('community.compose.placeholder')}
        hint={t(isDraftEmpty(draft) ? 'community.compose.audience' : 'community.compose.draftSaved')}
        error={isOverLimit ? t('community.compose.tooLong') : null}
        hideLabel
        multiline
        autoFocus
        maxCharacters={MAX_LENGTHS.post}
        value={draft.text}
        onChangeText={(text) => void changeDraft({ text })}
        style={styles.input}
      />
      {draft.attachment && (
        <AchievementTile
          achievement={draft.attachment.preview}
          action={
            <IconButton
              icon={X}
              size={32}
              label={t('community.compose.removeAchievement')}
              onPress={() => void changeDraft({ attachment: null })}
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
            onPress={() => void removePhoto()}
            style={styles.removePhoto}
          />
        </View>
      )}
      <AchievementSheet
        visible={sheet === 'achievement'}
        options={achievements}
        onSelect={(option) => {
          attach(option);
          setSheet(null);
        }}
        onClose={() => setSheet(null)}
      />
      <BottomSheet
        visible={sheet === 'guidelines'}
        title={t('community.guidelines.beforeFirstPost')}
        onClose={() => setSheet(null)}
        footer={<Button label={t('community.guidelines.accept')} onPress={() => void publishPost()} />}
      >
        <GuidelineList />
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  postButton: { marginRight: spacing.sm },
  input: { minHeight: 140, maxHeight: 220 },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tool: { flexGrow: 1 },
  removePhoto: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
