import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TimedCue } from '@/api/generated';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { spacing } from '@/constants/layout';
import { createCueSchema, toCueFields, VIDEO_LIMITS } from '@/utils/videos/videoForm';

interface CueSheetProps {
  /** A new cue has an empty name. */
  cue: TimedCue;
  otherCues: TimedCue[];
  durationSec: number;
  onSubmit: (cue: TimedCue) => void;
  onClose: () => void;
}

export function CueSheet({ cue, otherCues, durationSec, onSubmit, onClose }: CueSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: toCueFields(cue),
    resolver: zodResolver(createCueSchema(durationSec, otherCues)),
  });

  return (
    <BottomSheet
      visible
      title={t(cue.name ? 'adminVideos.cues.edit' : 'adminVideos.cues.add')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={<Button label={t('common.done')} onPress={() => void handleSubmit(onSubmit)()} />}
    >
      <View style={styles.timeRow}>
        {(['minutes', 'seconds'] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`adminVideos.cues.${name}`)}
            inputMode="numeric"
            selectTextOnFocus
            containerStyle={styles.timeField}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="name"
        label={t('adminVideos.cues.name')}
        maxCharacters={VIDEO_LIMITS.cueName}
      />
      <FormTextField
        control={control}
        name="tip"
        label={t('adminVideos.cues.tip')}
        maxCharacters={VIDEO_LIMITS.cueTip}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  timeRow: { flexDirection: 'row', gap: spacing.md },
  timeField: { flex: 1 },
});
