import { radius } from '@buriti/contracts/tokens';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { hideToast, useToastStore } from '../../store/toastStore';

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar and a fixed bottom action. */
const BOTTOM_OFFSET = 80;

export function ToastHost() {
  const message = useToastStore((state) => state.message);
  useAnnouncement(message);
  if (message === null) return null;

  return (
    <View style={styles.host}>
      <Snackbar key={message} visible duration={TOAST_DURATION_MS} onDismiss={hideToast} style={styles.toast}>
        {message}
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, left: 0, right: 0, bottom: BOTTOM_OFFSET, pointerEvents: 'none' },
  toast: { borderRadius: radius.input },
});
