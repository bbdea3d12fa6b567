import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { spacing } from '@/constants/layout';

import type { Upload } from '../VideoUploader';

interface UploadCardProps {
  upload: Upload;
  onRetry: () => void;
  onCancel: () => void;
}

export function UploadCard({ upload: { percent, error }, onRetry, onCancel }: UploadCardProps): ReactNode {
  const { t } = useTranslation();
  const closeLabel = t(error ? 'adminVideos.upload.dismiss' : 'adminVideos.upload.cancel');
  return (
    <ListCard>
      <View style={styles.content}>
        <ListRow
          icon={CloudUpload}
          tone={error ? 'destructive' : 'primary'}
          title={error ? t('adminVideos.upload.failedTitle') : t('adminVideos.upload.running', { percent })}
          subtitle={t(error ? `adminVideos.upload.errors.${error}` : 'adminVideos.upload.hint')}
          action={<IconButton icon={X} color="secondary" label={closeLabel} onPress={onCancel} />}
        />
        {!error && <ProgressBar progress={percent / 100} label={t('adminVideos.upload.progress')} />}
        {error && error !== 'tooLarge' && (
          <Button size="small" variant="tonal" label={t('common.retry')} onPress={onRetry} />
        )}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
});
