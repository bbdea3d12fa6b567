import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';

interface EditDeleteButtonsProps {
  onEdit: () => void;
  onDelete: () => void;
}

export function EditDeleteButtons({ onEdit, onDelete }: EditDeleteButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        label={t('food.form.editDetails')}
        icon={Pencil}
        variant="ghost"
        size="small"
        onPress={onEdit}
      />
      <Button
        label={t('common.delete')}
        icon={Trash}
        variant="ghost"
        tone="destructive"
        size="small"
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
