import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { brand } from '../../theme/brand';
import { MaxFontScaleContext } from '../../theme/fontScale';

interface OverlayProps {
  /** The accessible name of the dialog. */
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A native modal with a backdrop. Unlike a portal, it keeps React context and traps screen reader focus. */
export function Overlay({ label, onDismiss, children }: OverlayProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        {/* An Android modal is a separate native root, so it needs its own gesture root. */}
        <GestureHandlerRootView style={styles.container}>
          <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
          {/* An overlay that a header or footer opens must not inherit its limit. */}
          <MaxFontScaleContext value={undefined}>{children}</MaxFontScaleContext>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: brand.backdrop },
  container: { flex: 1, justifyContent: 'center' },
});
