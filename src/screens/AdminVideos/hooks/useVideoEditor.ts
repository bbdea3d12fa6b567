import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/apiError';
import {
  type AdminVideo,
  usePublishVideoMutation,
  useUnpublishVideoMutation,
  useUpdateVideoMutation,
  type VideoInput,
} from '@/api/generated';
import { useToast } from '@/components/ToastProvider';
import { createVideoSchema, toVideoInput } from '@/utils/videos/videoForm';

/** What follows the save. Each is also the key of its confirmation text. */
type SaveOutcome = 'saved' | 'published' | 'unpublished';

interface VideoEditor {
  form: UseFormReturn<VideoInput>;
  /** The outcome of the request that is running. */
  pendingOutcome: SaveOutcome | null;
  hasFieldErrors: boolean;
  errorMessage: string | undefined;
  submit: (outcome: SaveOutcome) => void;
}

export function useVideoEditor(video: AdminVideo): VideoEditor {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [updateVideo] = useUpdateVideoMutation();
  const [publishVideo] = usePublishVideoMutation();
  const [unpublishVideo] = useUnpublishVideoMutation();
  const [pendingOutcome, setPendingOutcome] = useState<SaveOutcome | null>(null);
  const [requestError, setRequestError] = useState<string>();
  // A fresher copy from the server replaces the cached one in every field that she has not changed.
  const form = useForm<VideoInput>({
    values: toVideoInput(video),
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(createVideoSchema()),
  });

  async function save(videoInput: VideoInput, outcome: SaveOutcome): Promise<void> {
    const videoId = video.id;
    setPendingOutcome(outcome);
    setRequestError(undefined);
    try {
      const savedVideo = await updateVideo({ videoId, videoInput }).unwrap();
      form.reset(toVideoInput(savedVideo), { keepDirtyValues: false });
      if (outcome === 'published') await publishVideo({ videoId }).unwrap();
      if (outcome === 'unpublished') await unpublishVideo({ videoId }).unwrap();
      showToast({ message: t(`adminVideos.editor.${outcome}`) });
    } catch (error) {
      setRequestError(describeError(error));
    }
    setPendingOutcome(null);
  }

  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;
  return {
    form,
    pendingOutcome,
    hasFieldErrors,
    errorMessage: hasFieldErrors ? t('adminVideos.editor.checkFields') : requestError,
    submit: (outcome) => void form.handleSubmit((videoInput) => save(videoInput, outcome))(),
  };
}
