import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { spacing } from '@/constants/layout';
import { useProfile } from '@/hooks/useProfile';
import { useSave } from '@/hooks/useSave';
import type { ScreenProps } from '@/navigation/types';
import { useMember } from '@/session/hooks';
import { queueProfileChange } from '@/sync/areas/profile';
import { isTooLong } from '@/utils/community/limits';
import { type DraftAttachment, isDraftEmpty } from '@/utils/community/postDraft';

import { AchievementRow } from './components/AchievementRow';
import { DraftAttachments } from './components/DraftAttachments';
import { GuidelineList } from './components/GuidelineList';
import { PostInput } from './components/PostInput';
import { selectRecentAchievements, useAchievements } from './hooks/useAchievements';
import { usePostDraft } from './hooks/usePostDraft';
import { AchievementSheet } from './modals/AchievementSheet';

const SUGGESTION_COUNT = 3;

export function ComposeScreen({ navigation, route }: ScreenProps<'Compose'>): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const save = useSave();
  const { acceptedGuidelines } = useProfile();
  const { draft, changeDraft, choosePhoto, removePhoto, queuePost } = usePostDraft();
  const achievements = useAchievements();
  const recentAchievements = selectRecentAchievements(achievements);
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

  const postButton = (
    <Button
      size="small"
      label={t('community.compose.post')}
      disabled={isDraftEmpty(draft) || isTooLong(draft.text, 'post')}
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
      <PostInput text={draft.text} onChangeText={(text) => void changeDraft({ text })} />
      <DraftAttachments
        draft={draft}
        onRemovePhoto={() => void removePhoto()}
        onRemoveAchievement={() => void changeDraft({ attachment: null })}
      />
      {!draft.attachment && !draft.photo && recentAchievements.length > 0 && (
        <>
          <AppText variant="label" role="heading">
            {t('community.compose.suggestions')}
          </AppText>
          <ListCard>
            {recentAchievements.slice(0, SUGGESTION_COUNT).map((option) => (
              <AchievementRow key={option.refId} option={option} onPress={() => attach(option)} />
            ))}
          </ListCard>
        </>
      )}
      <AchievementSheet
        visible={sheet === 'achievement'}
        options={recentAchievements}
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
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tool: { flexGrow: 1 },
});
