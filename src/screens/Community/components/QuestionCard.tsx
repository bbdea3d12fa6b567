import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QuestionDetails } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

interface QuestionCardProps {
  question: QuestionDetails;
  caption: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function QuestionCard({ question, caption, trailing, children }: QuestionCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card} testID={`question-${question.id}`}>
      <View style={styles.header}>
        <AppText variant="caption" style={styles.caption}>
          {caption}
        </AppText>
        {trailing}
      </View>
      <AppText variant="bodyStrong">{question.text}</AppText>
      {question.answer ? (
        <View style={styles.answer}>
          <AppText variant="label" color="primary">
            {t('community.questions.answerLabel')}
          </AppText>
          <AppText>{question.answer}</AppText>
        </View>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  caption: { flexGrow: 1, flexShrink: 1 },
  answer: { gap: 2, padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.primaryTint },
});
