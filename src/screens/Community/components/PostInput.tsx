import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { FieldError } from '@/components/FieldError';
import { ListRow } from '@/components/ListRow';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useUser } from '@/hooks/useUser';
import { isTooLong, MAX_LENGTHS } from '@/utils/community/limits';
import { formatNumber } from '@/utils/numbers';
import { countCharacters } from '@/utils/text';

interface PostInputProps {
  text: string;
  onChangeText: (text: string) => void;
}

/** The text of a new post, under her name as the feed will show it. */
export function PostInput({ text, onChangeText }: PostInputProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const isOverLimit = isTooLong(text, 'post');

  return (
    <View>
      {user && (
        <ListRow
          leading={<Avatar name={user.displayName} imageUrl={user.avatarUrl} />}
          title={user.displayName}
          subtitle={t('community.compose.audience')}
        />
      )}
      <TextInput
        aria-label={t('community.compose.label')}
        placeholder={t('community.compose.placeholder')}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        multiline
        autoFocus
        value={text}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <FieldError message={isOverLimit ? t('community.compose.tooLong') : null} />
      {text ? (
        <View style={styles.captions}>
          <AppText variant="caption">{t('community.compose.draftSaved')}</AppText>
          <AppText variant="caption" color={isOverLimit ? 'destructiveText' : 'secondary'}>
            {t('common.characterCount', {
              length: formatNumber(countCharacters(text.trim())),
              limit: formatNumber(MAX_LENGTHS.post),
            })}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 104,
    // Longer text scrolls inside the input, which keeps the cursor above a small phone's keyboard.
    maxHeight: 140,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: 18,
    color: colors.title,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
