import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { createTextSchema } from '@/utils/textSchema';

const MAX_NAME_LENGTH = 60;

interface RouteNameSheetProps {
  visible: boolean;
  initialName: string;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function RouteNameSheet({ visible, initialName, onSave, onClose }: RouteNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const tooLongMessage = t('walks.builder.nameTooLong', { count: MAX_NAME_LENGTH });
  const nameSchema = createTextSchema(MAX_NAME_LENGTH, tooLongMessage).min(
    1,
    t('walks.builder.nameRequired'),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: initialName },
  });
  const submitName = (): void => void handleSubmit(({ name }) => onSave(name))();

  return (
    <BottomSheet
      visible={visible}
      title={t('walks.builder.nameTitle')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submitName} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('walks.builder.name')}
        placeholder={t('walks.builder.namePlaceholder')}
        maxCharacters={MAX_NAME_LENGTH}
        autoFocus={!initialName}
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
    </BottomSheet>
  );
}
