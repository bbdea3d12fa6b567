import { createContext, type ReactNode, useContext, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { SlideIn } from './SlideIn';
import { Touchable } from './Touchable';

const DURATION_MS = 3500;
const UNDO_DURATION_MS = 6000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_CLEARANCE = 76;

interface Toast {
  message: string;
  onUndo?: () => void;
}

interface ToastControls {
  /** Replaces the toast that is showing, if any. */
  showToast: (toast: Toast) => void;
}

interface ToastProviderProps {
  children: ReactNode;
}

const ToastContext = createContext<ToastControls | null>(null);

export function ToastProvider({ children }: ToastProviderProps): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const controls = useMemo(() => ({ showToast: setToast }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    // The timer can fire after a newer toast is set and before this effect is cleaned up.
    const hideToast = () => setToast((current) => (current === toast ? null : current));
    const timer = setTimeout(hideToast, toast.onUndo ? UNDO_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function undoAction() {
    setToast(null);
    toast?.onUndo?.();
  }

  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <View style={[styles.layer, { bottom: bottom + BOTTOM_CLEARANCE }, !toast.onUndo && styles.passive]}>
          <SlideIn offset={spacing.lg} style={styles.toast}>
            <AppText
              variant="small"
              color="onPrimary"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.message}
            >
              {toast.message}
            </AppText>
            {toast.onUndo && (
              <Touchable onPress={undoAction} style={styles.undo}>
                <AppText
                  variant="bodyStrong"
                  color="primaryBorder"
                  maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                >
                  {t('common.undo')}
                </AppText>
              </Touchable>
            )}
          </SlideIn>
        </View>
      )}
    </ToastContext>
  );
}

export function useToast(): ToastControls {
  const controls = useContext(ToastContext);
  if (!controls) throw new Error('useToast must be called inside a ToastProvider');
  return controls;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: spacing.screen, right: spacing.screen },
  passive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, minWidth: 0, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  undo: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
