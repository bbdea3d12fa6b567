import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { IconTile } from './IconTile';
import { useModalQueue } from './ModalQueueProvider';
import { Touchable } from './Touchable';

export interface SheetAction {
  label: string;
  icon?: LucideIcon;
  destructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  actions: SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  const queue = useModalQueue();

  // An action may present a system picker or share sheet, which has to wait for this sheet's dismissal.
  function selectAction(action: SheetAction) {
    sheetProps.onClose();
    queue.markDismissing();
    queue.runAfterDismissal(action.onPress);
  }

  return (
    <BottomSheet {...sheetProps}>
      <View>
        {actions.map((action) => (
          <Touchable key={action.label} onPress={() => selectAction(action)} style={styles.action}>
            {action.icon && (
              <IconTile icon={action.icon} tone={action.destructive ? 'destructive' : 'neutral'} />
            )}
            <AppText
              variant="bodyStrong"
              color={action.destructive ? 'destructive' : 'title'}
              style={styles.label}
            >
              {action.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
