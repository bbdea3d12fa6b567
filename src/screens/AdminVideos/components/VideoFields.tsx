import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { VideoInput } from '@/api/generated';
import { ChipGroup } from '@/components/ChipGroup';
import { FormTextField } from '@/components/FormTextField';
import { SettingGroup } from '@/components/SettingGroup';
import { SettingRow } from '@/components/SettingRow';
import { LEVELS } from '@/utils/levelSuggestion';
import { CATEGORIES } from '@/utils/videos/libraryFilters';
import { FOCUSES, VIDEO_LIMITS } from '@/utils/videos/videoForm';

interface VideoFieldsProps {
  control: Control<VideoInput>;
  isFilmed: boolean;
}

export function VideoFields({ control, isFilmed }: VideoFieldsProps): ReactNode {
  const { t } = useTranslation();
  const category = useController({ control, name: 'category' }).field;
  const level = useController({ control, name: 'level' }).field;
  const focus = useController({ control, name: 'focus' }).field;
  const premium = useController({ control, name: 'premium' }).field;
  const lowImpact = useController({ control, name: 'lowImpact' }).field;
  const hasOwnAudio = useController({ control, name: 'hasOwnAudio' }).field;

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('adminVideos.editor.name')}
        maxCharacters={VIDEO_LIMITS.title}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('adminVideos.editor.description')}
        multiline
        maxCharacters={VIDEO_LIMITS.description}
      />
      <ChipGroup
        label={t('adminVideos.editor.category')}
        values={CATEGORIES}
        value={category.value}
        getLabel={(value) => t(`plan.categories.${value}`)}
        onChange={category.onChange}
      />
      <ChipGroup
        label={t('adminVideos.editor.level')}
        values={LEVELS}
        value={level.value}
        getLabel={(value) => t(`plan.levels.${value}`)}
        onChange={level.onChange}
      />
      <ChipGroup
        label={t('adminVideos.editor.focus')}
        values={FOCUSES}
        value={focus.value}
        getLabel={(value) => t(`plan.focuses.${value}`)}
        onChange={focus.onChange}
      />
      <SettingGroup>
        <SettingRow
          label={t('adminVideos.editor.premium')}
          description={t('adminVideos.editor.premiumHint')}
          checked={premium.value}
          onCheckedChange={premium.onChange}
        />
        <SettingRow
          label={t('library.filters.lowImpact')}
          description={t('library.filters.lowImpactHint')}
          checked={lowImpact.value}
          onCheckedChange={lowImpact.onChange}
        />
        {isFilmed && (
          <SettingRow
            label={t('adminVideos.editor.hasOwnAudio')}
            description={t('adminVideos.editor.hasOwnAudioHint')}
            checked={hasOwnAudio.value}
            onCheckedChange={hasOwnAudio.onChange}
          />
        )}
      </SettingGroup>
    </>
  );
}
