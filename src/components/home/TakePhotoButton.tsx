import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { useIsImporting } from '../../services/editor/useEditorState';
import { useEditorLauncher } from '../editor/useEditorLauncher';
import { Button } from '../ui/Button';

export function TakePhotoButton() {
  const { t } = useTranslation('home');
  const { editor } = useServices();
  const launchEditor = useEditorLauncher();
  return (
    <Button
      icon="camera-outline"
      label={t('takePhoto')}
      isLoading={useIsImporting('camera')}
      onPress={() => void launchEditor(editor.takePhoto())}
    />
  );
}
