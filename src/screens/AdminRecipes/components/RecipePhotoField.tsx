import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldError';
import { Picture } from '@/components/Picture';
import { Touchable } from '@/components/Touchable';
import { colors, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

interface RecipePhotoFieldProps {
  imageUri: string | null;
  error?: string;
  onPress: () => void;
}

export function RecipePhotoField({ imageUri, error, onPress }: RecipePhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Touchable
        onPress={onPress}
        style={[styles.frame, imageUri ? styles.filled : styles.empty, Boolean(error) && styles.invalid]}
      >
        {imageUri ? <Picture image={imageUri} style={StyleSheet.absoluteFill} /> : null}
        <View style={styles.label}>
          <ImagePlus size={16} color={colors.primary} />
          <AppText variant="smallStrong" color="primary">
            {t(imageUri ? 'recipes.admin.changePhoto' : 'recipes.admin.addPhoto')}
          </AppText>
        </View>
      </Touchable>
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 2, overflow: 'hidden', padding: spacing.md, borderRadius: radii.featured },
  filled: { alignItems: 'flex-end', justifyContent: 'flex-end' },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primaryTint,
  },
  invalid: { borderColor: colors.destructive },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
});
