import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeError } from '@/api/apiError';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { spacing } from '@/constants/layout';

import { type SyncIssue, useSyncIssues } from './useSyncIssues';

export function SyncIssuesScreen(): ReactNode {
  const { t } = useTranslation();
  const issues = useSyncIssues();
  const [issueToDiscard, setIssueToDiscard] = useState<SyncIssue | null>(null);

  return (
    <Screen header={<ScreenHeader title={t('sync.issues.title')} />}>
      {issues.length === 0 ? (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('sync.issues.emptyTitle')}
          message={t('sync.issues.emptyMessage')}
        />
      ) : (
        <AppText>{t('sync.issues.introduction')}</AppText>
      )}
      {issues.map((issue) => (
        <Card key={issue.id}>
          <View>
            <AppText variant="bodyStrong">{issue.title ?? t('sync.issues.deletion')}</AppText>
            <AppText variant="small">{describeError(issue.rejection)}</AppText>
          </View>
          <View style={styles.actions}>
            <Button
              size="small"
              variant="tonal"
              label={t('common.retry')}
              onPress={() => void issue.retry()}
            />
            <Button
              size="small"
              variant="ghost"
              tone="destructive"
              label={t('common.discard')}
              onPress={() => setIssueToDiscard(issue)}
            />
          </View>
        </Card>
      ))}
      <ConfirmDialog
        visible={issueToDiscard !== null}
        title={t('sync.issues.discardTitle')}
        message={t('sync.issues.discardMessage')}
        confirmLabel={t('common.discard')}
        destructive
        onCancel={() => setIssueToDiscard(null)}
        onConfirm={() => {
          void issueToDiscard?.discard();
          setIssueToDiscard(null);
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
