import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/apiError';
import { type RecipeDetail, useSaveRecipeMutation } from '@/api/generated';
import { useMember } from '@/session/hooks';
import { uploadMedia } from '@/sync/uploadMedia';
import { createId } from '@/utils/ids';
import { pickImage, resizeImage } from '@/utils/images';
import { type RecipeForm, recipeSchema, type RecipeValues, toRecipeText } from '@/utils/recipes/recipeForm';

const MAX_PHOTO_SIDE_PX = 1600;
const UPLOAD_PATH = 'recipePhoto.jpg';

interface RecipeEditorState {
  form: RecipeForm;
  choosePhoto: () => Promise<void>;
  /** Resolves to whether the recipe was saved. The form keeps its values if it was not. */
  saveRecipe: (values: RecipeValues) => Promise<boolean>;
  saveError: string | null;
}

export function useRecipeEditor(recipe?: RecipeDetail): RecipeEditorState {
  const { t } = useTranslation();
  const member = useMember();
  const [putRecipe] = useSaveRecipeMutation();
  const [recipeId] = useState(() => recipe?.id ?? createId());
  const [saveError, setSaveError] = useState<string | null>(null);
  const form = useForm({ resolver: zodResolver(recipeSchema), defaultValues: toRecipeText(recipe) });
  const unreadableMessage = t('recipes.admin.errors.unreadablePhoto');

  useEffect(() => () => void member.files.remove(UPLOAD_PATH), [member]);

  async function choosePhoto(): Promise<void> {
    try {
      const image = await pickImage();
      if (!image) return;
      await member.files.importFile((await resizeImage(image.uri, MAX_PHOTO_SIDE_PX)).uri, UPLOAD_PATH);
      form.setValue('imageMediaId', createId(), { shouldDirty: true });
      form.setValue('imageUri', image.uri, { shouldValidate: true });
    } catch {
      form.setError('imageUri', { message: unreadableMessage });
    }
  }

  async function saveRecipe({ imageUri: _imageUri, ...recipeInput }: RecipeValues): Promise<boolean> {
    setSaveError(null);
    const { imageMediaId } = recipeInput;
    try {
      if (imageMediaId && imageMediaId !== recipe?.imageMediaId) {
        await uploadMedia(member, { id: imageMediaId, purpose: 'recipe', path: UPLOAD_PATH });
      }
      await putRecipe({ recipeId, recipeInput }).unwrap();
      return true;
    } catch (error) {
      setSaveError(describeError(error, { image_invalid: unreadableMessage }));
      return false;
    }
  }

  return { form, choosePhoto, saveRecipe, saveError };
}
