import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportCommentMutation, useReportPostMutation } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { OptionCard } from '@/components/OptionCard';
import { useToast } from '@/components/ToastProvider';

import { describeCommunityError } from '../describeCommunityError';

export const REPORT_REASONS = ['harassment', 'harmful_advice', 'spam', 'inappropriate', 'other'] as const;

interface ReportSheetProps {
  visible: boolean;
  type: 'post' | 'comment';
  id: string;
  onClose: () => void;
}

export function ReportSheet({ visible, type, id, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [reason, setReason] = useState('');
  const [reportPost, postResult] = useReportPostMutation();
  const [reportComment, commentResult] = useReportCommentMutation();
  const { error, isLoading } = type === 'post' ? postResult : commentResult;

  async function sendReport(): Promise<void> {
    const reportInput = { reason };
    const result = await (type === 'post'
      ? reportPost({ postId: id, reportInput })
      : reportComment({ commentId: id, reportInput }));
    if (result.error) return;
    onClose();
    showToast({ message: t('community.report.sent') });
  }

  return (
    <BottomSheet
      visible={visible}
      title={t(`community.menu.report.${type}`)}
      onClose={onClose}
      footer={
        <>
          {error ? <Notice variant="error" message={describeCommunityError(error)} /> : null}
          <Button
            label={t('community.report.send')}
            disabled={!reason}
            loading={isLoading}
            onPress={() => void sendReport()}
          />
        </>
      }
    >
      <AppText variant="small">{t('community.report.introduction')}</AppText>
      {REPORT_REASONS.map((option) => (
        <OptionCard
          key={option}
          title={t(`community.report.reasons.${option}`)}
          selected={option === reason}
          onPress={() => setReason(option)}
        />
      ))}
    </BottomSheet>
  );
}
