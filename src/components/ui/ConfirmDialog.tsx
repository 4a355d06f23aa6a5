import { Dialog } from './Dialog';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called after either answer. */
  onClose: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({ title, message, confirmLabel, onConfirm, onClose }: Props) {
  function confirmAction() {
    onClose();
    onConfirm();
  }

  return (
    <Dialog
      title={title}
      message={message}
      confirmButton={{ variant: 'destructive', label: confirmLabel, onPress: confirmAction }}
      onCancel={onClose}
    />
  );
}
