import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingRow } from '@/components/SettingRow';
import type { Tone } from '@/constants/colors';
import { AnswerSheet } from '@/screens/Settings/modals/AnswerSheet';

interface TargetRowProps {
  question: 'water' | 'targetWeight';
  value: string;
  tone: Tone;
}

/** Shows one of her targets, and edits it in the same sheet as Settings. */
export function TargetRow({ question, value, tone }: TargetRowProps): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SettingRow
        icon={Flag}
        tone={tone}
        label={t(`onboarding.${question}.label`)}
        value={value}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <AnswerSheet question={question} onClose={() => setIsEditing(false)} />}
    </>
  );
}
