import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { Touchable } from './Touchable';

interface SwipeToDeleteProps {
  children: ReactNode;
  onDelete: () => void;
  label?: string;
}

export function SwipeToDelete({ children, onDelete, label }: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function renderDeleteButton(_progress: unknown, _translation: unknown, swipeable: SwipeableMethods) {
    return (
      <Touchable
        aria-label={label ?? t('common.delete')}
        aria-hidden={!isOpen}
        tabIndex={isOpen ? 0 : -1}
        onPress={() => {
          swipeable.close();
          onDelete();
        }}
        style={styles.action}
      >
        <Trash size={20} color={colors.onPrimary} />
      </Touchable>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  content: { backgroundColor: colors.card },
  action: {
    width: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: spacing.md,
    backgroundColor: colors.destructive,
  },
});
