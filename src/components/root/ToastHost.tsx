import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { useServices } from '../../services/context';
import { Text } from '../ui/Text';
import { radii, sizes, spacing } from '../ui/theme';

export function ToastHost() {
  const { t } = useTranslation('toasts');
  const { toasts } = useServices();
  const toastKey = useStore(toasts.store, (state) => state.toastKey);
  if (!toastKey) return null;

  // The portal mounts last, so a toast also shows above an open dialog.
  return (
    <Portal key={toastKey}>
      <Snackbar
        visible
        duration={Snackbar.DURATION_SHORT}
        onDismiss={toasts.dismissToast}
        style={styles.toast}
      >
        <Text color="background">{t(toastKey)}</Text>
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: spacing.screen,
    // Leaves the screen's main action uncovered.
    marginBottom: sizes.button + spacing.xl,
    borderRadius: radii.field,
  },
});
