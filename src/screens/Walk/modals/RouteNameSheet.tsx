import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { countCharacters } from '@/utils/text';

const MAX_NAME_LENGTH = 60;

interface RouteNameSheetProps {
  visible: boolean;
  initialName: string;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function RouteNameSheet({ visible, initialName, onSave, onClose }: RouteNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [error, setError] = useState<string>();

  function submitName(): void {
    const name = text.trim();
    if (!name) setError(t('walks.builder.nameRequired'));
    else if (countCharacters(name) > MAX_NAME_LENGTH)
      setError(t('walks.builder.nameTooLong', { count: MAX_NAME_LENGTH }));
    else onSave(name);
  }

  return (
    <BottomSheet
      visible={visible}
      title={t('walks.builder.nameTitle')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submitName} />}
    >
      <TextField
        label={t('walks.builder.name')}
        placeholder={t('walks.builder.namePlaceholder')}
        value={text}
        error={error}
        maxCharacters={MAX_NAME_LENGTH}
        autoFocus={!initialName}
        returnKeyType="done"
        onChangeText={(value) => {
          setText(value);
          setError(undefined);
        }}
        onSubmitEditing={submitName}
      />
    </BottomSheet>
  );
}
