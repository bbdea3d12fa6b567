import Radio from 'lucide-react-native/icons/radio';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import type { LiveSessionDetails } from '@/api/generated';
import { Button } from '@/components/Button';
import { useToast } from '@/components/ToastProvider';
import { spacing } from '@/constants/layout';

import { AskQuestionSheet } from '../modals/AskQuestionSheet';

interface LiveSessionButtonsProps {
  session: LiveSessionDetails;
  /** On the feed's blue card, which shows Join only while the session is live. */
  isCompact?: boolean;
}

export function LiveSessionButtons({ session, isCompact = false }: LiveSessionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [isAsking, setIsAsking] = useState(false);
  const { streamUrl } = session;

  function joinStream(): void {
    if (!streamUrl) return;
    Linking.openURL(streamUrl).catch(() => showToast({ message: t('community.live.joinFailed') }));
  }

  function getVariant(isMainAction: boolean): 'onPrimary' | 'primary' | 'tonal' {
    if (isCompact) return 'onPrimary';
    return isMainAction ? 'primary' : 'tonal';
  }

  return (
    <View style={styles.row}>
      <Button
        size="small"
        variant={getVariant(!streamUrl)}
        label={t('community.live.ask')}
        onPress={() => setIsAsking(true)}
        style={styles.button}
      />
      {(streamUrl !== null || !isCompact) && (
        <Button
          size="small"
          variant={getVariant(streamUrl !== null)}
          icon={Radio}
          label={t('community.live.join')}
          disabled={!streamUrl}
          onPress={joinStream}
          style={styles.button}
        />
      )}
      <AskQuestionSheet sessionId={session.id} visible={isAsking} onClose={() => setIsAsking(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
