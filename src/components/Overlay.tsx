import { type ReactNode, useEffect, useState } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@/constants/colors';

import { KeyboardAvoidingContainer } from './KeyboardAvoidingContainer';
import { useModalQueue } from './ModalQueueProvider';

interface OverlayProps {
  visible: boolean;
  label: string;
  /** Called by the Android back button and by a tap on the scrim. */
  onClose: () => void;
  bottomInset?: number;
  children: ReactNode;
}

/** The modal and scrim behind sheets and dialogs. */
export function Overlay({ visible, label, onClose, bottomInset = 0, children }: OverlayProps) {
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
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          {children}
        </KeyboardAvoidingContainer>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
});
