import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimedCue } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { formatTimer } from '@/utils/dates';
import { VIDEO_LIMITS } from '@/utils/videos/videoForm';

import { CueSheet } from '../modals/CueSheet';

interface CueListProps {
  cues: TimedCue[];
  durationSec: number;
  /** Returns the preview's position in seconds, where a new cue starts. */
  pausePreview: () => number;
  onChange: (cues: TimedCue[]) => void;
}

export function CueList({ cues, durationSec, pausePreview, onChange }: CueListProps): ReactNode {
  const { t } = useTranslation();
  const [editedCue, setEditedCue] = useState<TimedCue | null>(null);
  // A cue without a name is new, so it replaces none.
  const omitCue = (cue: TimedCue | null): TimedCue[] =>
    cues.filter((other) => !cue?.name || other.atSec !== cue.atSec);

  function saveCue(cue: TimedCue): void {
    onChange([...omitCue(editedCue), cue].sort((a, b) => a.atSec - b.atSec));
    setEditedCue(null);
  }

  return (
    <>
      {cues.length < VIDEO_LIMITS.cueCount && (
        <Button
          variant="tonal"
          icon={Plus}
          label={t('adminVideos.cues.add')}
          onPress={() => setEditedCue({ atSec: Math.floor(pausePreview()), name: '', tip: '' })}
        />
      )}
      <AppText variant="small">{t('adminVideos.cues.hint')}</AppText>
      {cues.length > 0 && (
        <ListCard>
          {cues.map((cue) => (
            <ListRow
              key={cue.atSec}
              tone="primary"
              eyebrow={formatTimer(cue.atSec)}
              title={cue.name}
              subtitle={cue.tip}
              onPress={() => setEditedCue(cue)}
              action={
                <IconButton
                  icon={Trash}
                  color="secondary"
                  label={t('adminVideos.cues.remove', { name: cue.name })}
                  onPress={() => onChange(omitCue(cue))}
                />
              }
            />
          ))}
        </ListCard>
      )}
      {editedCue && (
        <CueSheet
          cue={editedCue}
          otherCues={omitCue(editedCue)}
          durationSec={durationSec}
          onSubmit={saveCue}
          onClose={() => setEditedCue(null)}
        />
      )}
    </>
  );
}
