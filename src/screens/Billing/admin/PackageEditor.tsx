import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/apiError';
import { type PackageDetail, useSavePackageMutation } from '@/api/generated';
import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { Notice } from '@/components/Notice';
import { NumberField } from '@/components/NumberField';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingGroup } from '@/components/SettingGroup';
import { SettingRow } from '@/components/SettingRow';
import { TextField } from '@/components/TextField';
import { useToast } from '@/components/ToastProvider';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { createId } from '@/utils/ids';

import {
  PACKAGE_LIMITS,
  packageFormSchema,
  type PackageFormValues,
  toFormValues,
  toPackageInput,
} from './packageForm';
import { PriceTierField } from './PriceTierField';
import { WorkoutListField } from './WorkoutListField';

interface PackageEditorProps {
  /** Undefined for a new package. */
  detail: PackageDetail | undefined;
}

export function PackageEditor({ detail }: PackageEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const [packageId] = useState(() => detail?.id ?? createId());
  const [savePackage, { error: saveError, isLoading }] = useSavePackageMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(packageFormSchema),
    defaultValues: toFormValues(detail),
  });
  const { dialogProps, allowLeaving } = useDiscardGuard(formState.isDirty);

  const getError = (name: keyof typeof PACKAGE_LIMITS): string | undefined =>
    formState.errors[name] && t(`billing.admin.errors.${name}`, { limit: PACKAGE_LIMITS[name] });
  const save = async (values: PackageFormValues): Promise<void> => {
    const { error } = await savePackage({ packageId, packageInput: toPackageInput(values) });
    if (error) return;
    showToast({ message: t('billing.admin.saved') });
    allowLeaving();
    navigation.goBack();
  };
  const submit = handleSubmit(save, () => showToast({ message: t('billing.admin.invalid') }));

  return (
    <Screen
      header={<ScreenHeader title={t(detail ? 'billing.admin.edit' : 'billing.admin.create')} />}
      footer={
        <>
          {saveError ? <Notice variant="error" message={describeError(saveError)} /> : null}
          <Button label={t('common.save')} loading={isLoading} onPress={() => void submit()} />
        </>
      }
    >
      {(['title', 'description'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <TextField
              label={t(`billing.admin.fields.${name}`)}
              value={field.value}
              onChangeText={field.onChange}
              error={getError(name)}
              maxCharacters={PACKAGE_LIMITS[name]}
              multiline={name === 'description'}
            />
          )}
        />
      ))}
      <Controller
        control={control}
        name="priceTier"
        render={({ field }) => <PriceTierField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="pointsCost"
        render={({ field }) => (
          <NumberField
            label={t('billing.admin.fields.pointsCost')}
            value={field.value}
            onChangeText={field.onChange}
            error={getError('pointsCost')}
          />
        )}
      />
      <Controller
        control={control}
        name="videos"
        render={({ field }) => (
          <WorkoutListField value={field.value} onChange={field.onChange} error={getError('videos')} />
        )}
      />
      <Controller
        control={control}
        name="isPublished"
        render={({ field }) => (
          <SettingGroup footer={t('billing.admin.publishedDescription')}>
            <SettingRow
              label={t('billing.admin.published')}
              checked={field.value}
              onCheckedChange={field.onChange}
            />
          </SettingGroup>
        )}
      />
      <DiscardDialog {...dialogProps} />
    </Screen>
  );
}
