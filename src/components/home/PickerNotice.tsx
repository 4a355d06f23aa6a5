import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useEditorState } from '../../services/editor/useEditorState';
import { MAX_PHOTO_MEGAPIXELS } from '../../services/images/importPhoto';
import { Notice } from '../ui/Notice';

/** Explains why the last attempt to get a photo failed; renders nothing otherwise. */
export function PickerNotice() {
  const { t } = useTranslation('home');
  const importState = useEditorState((state) => state.importState);

  switch (importState.status) {
    case 'permissionDenied': {
      const action = { label: t('openSettings'), onPress: () => void openSettings() };
      return <Notice icon="camera-off-outline" message={t('cameraDenied')} action={action} />;
    }
    case 'unreadable':
      return <Notice icon="image-broken-variant" tone="error" message={t('unreadableImage')} />;
    case 'tooLarge': {
      const { megapixelCount } = importState;
      const message = t('imageTooLarge', { megapixelCount, limit: MAX_PHOTO_MEGAPIXELS });
      return <Notice icon="image-size-select-large" message={message} />;
    }
    default:
      return null;
  }
}
