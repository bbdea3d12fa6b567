import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@/constants/colors';

import { RevealFieldContext } from './FormScrollView';
import { KeyboardAvoidingContainer } from './KeyboardAvoidingContainer';
import { useModalQueue } from './ModalQueueProvider';

interface OverlayProps {
  visible: boolean;
  label: string;
  /** Called by the Android back button and by a tap on the scrim while the keyboard is hidden. */
  onClose: () => void;
  bottomInset?: number;
  children: ReactNode;
}

/**
 * The modal and scrim behind sheets and dialogs. Never nest two: when both close at once, iOS dismisses
 * only the inner one, and the outer one then blocks the app.
 */
export function Overlay({ visible, label, onClose, bottomInset = 0, children }: OverlayProps): ReactNode {
  const queue = useModalQueue();
  const isMotionReduced = useReducedMotion();
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    if (!visible) return;
    const cancelPresentation = queue.runAfterDismissal(() => setIsPresented(true));
    return () => {
      cancelPresentation();
      queue.markDismissing();
      setIsPresented(false);
    };
  }, [queue, visible]);

  const handleScrimPress = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());

  return (
    <Modal
      visible={visible && isPresented}
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingContainer bottomInset={bottomInset}>
          <Pressable aria-hidden tabIndex={-1} onPress={handleScrimPress} style={StyleSheet.absoluteFill} />
          <RevealFieldContext value={null}>{children}</RevealFieldContext>
        </KeyboardAvoidingContainer>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
});
