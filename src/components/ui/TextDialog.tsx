import { useState, type PropsWithChildren } from 'react';
import { isLatinText, MAX_TEXT_LENGTH, normalizeText } from '../../services/latinText';
import { Dialog } from './Dialog';
import { LatinTextField } from './LatinTextField';

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  fieldLabel: string;
  submitLabel: string;
  initialText: string;
  placeholder?: string;
  maxLength?: number;
  /** Receives normalized Latin text. */
  onSubmit: (text: string) => void;
  onCancel: () => void;
}

export function TextDialog(props: Props) {
  const {
    fieldLabel,
    submitLabel,
    initialText,
    placeholder,
    maxLength,
    onSubmit,
    children,
    ...dialogProps
  } = props;
  const [text, setText] = useState(initialText);
  const isValid = isLatinText(text);

  function submitText() {
    if (isValid) onSubmit(normalizeText(text));
  }

  return (
    <Dialog
      {...dialogProps}
      isDismissable={text === initialText}
      confirmButton={{ label: submitLabel, disabled: !isValid, onPress: submitText }}
    >
      {children}
      <LatinTextField
        autoFocus
        label={fieldLabel}
        value={text}
        placeholder={placeholder ?? fieldLabel}
        maxLength={maxLength ?? MAX_TEXT_LENGTH}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}
