import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { radii, spacing } from './theme';

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  confirmButton?: ButtonProps;
  /** Whether a tap outside the dialog cancels it. */
  isDismissable?: boolean;
  onCancel: () => void;
}

/** Shown for as long as it is mounted. It stays above the keyboard. */
export function Dialog(props: Props) {
  const { title, message, confirmButton, isDismissable = true, onCancel, children } = props;
  const { t } = useTranslation();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <PaperDialog
            visible
            dismissable={isDismissable}
            dismissableBackButton
            onDismiss={onCancel}
            style={styles.dialog}
          >
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              style={styles.scrollView}
              contentContainerStyle={styles.content}
            >
              <Text variant="heading" role="heading">
                {title}
              </Text>
              {message && <Text color="onSurfaceVariant">{message}</Text>}
              {children}
              <View style={styles.actions}>
                <Button
                  variant="secondary"
                  label={t('cancel')}
                  onPress={onCancel}
                  style={styles.action}
                />
                {confirmButton && <Button {...confirmButton} style={styles.action} />}
              </View>
            </ScrollView>
          </PaperDialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    maxHeight: '92%',
    marginHorizontal: spacing.lg,
    marginVertical: 0,
    borderRadius: radii.card + spacing.sm,
  },
  // Paper gives a dialog's first child a top margin.
  scrollView: { marginTop: 0 },
  content: { gap: spacing.md, padding: spacing.screen },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1 },
});
