import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { AdjustCanvas } from '../components/editor/adjust/AdjustCanvas';
import { RotationRuler } from '../components/editor/adjust/RotationRuler';
import { ToolButton } from '../components/editor/adjust/ToolButton';
import { useAdjustmentControls } from '../components/editor/adjust/useAdjustmentControls';
import { EditorScreen } from '../components/editor/EditorScreen';
import { Button } from '../components/ui/Button';
import { ScreenFooter } from '../components/ui/ScreenFooter';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { TextButton } from '../components/ui/TextButton';
import { spacing } from '../components/ui/theme';
import { useServices } from '../services/context';
import type { EditorSession } from '../services/editor/editorState';

export default function AdjustImageScreen() {
  return <EditorScreen content={AdjustImage} />;
}

function AdjustImage({ session }: { session: EditorSession }) {
  const { t } = useTranslation('editor', { keyPrefix: 'adjust' });
  const { editor } = useServices();
  const router = useRouter();
  const controls = useAdjustmentControls(session.photo.size, session.adjustment);
  const [isPreviewOn, setIsPreviewOn] = useState(false);
  const isRotating = useSharedValue(false);

  function togglePerspective(): void {
    controls.setIsPerspectiveOn(!controls.isPerspectiveOn);
    setIsPreviewOn(false);
  }

  function resetAll(): void {
    controls.resetAdjustment();
    setIsPreviewOn(false);
  }

  function confirmAdjustment(): void {
    editor.setAdjustment(controls.adjustment.get());
    router.navigate('/select');
  }

  return (
    <>
      <ScreenHeader title={t('title')}>
        <TextButton label={t('reset')} onPress={resetAll} />
      </ScreenHeader>
      <AdjustCanvas
        photo={session.photo}
        controls={controls}
        isPreviewOn={isPreviewOn}
        isRotating={isRotating}
      />
      <RotationRuler angleDeg={controls.fineRotationDeg} isDragging={isRotating} />
      <View style={styles.toolbar}>
        <ToolButton
          icon="rotate-left"
          label={t('turnLeft')}
          onPress={() => controls.turnPhoto(-90)}
        />
        <ToolButton
          icon="rotate-right"
          label={t('turnRight')}
          onPress={() => controls.turnPhoto(90)}
        />
        <ToolButton
          icon="perspective-less"
          label={t('perspective')}
          isOn={controls.isPerspectiveOn}
          onPress={togglePerspective}
        />
        <ToolButton
          icon="eye-outline"
          label={t('preview')}
          isOn={isPreviewOn}
          onPress={() => setIsPreviewOn(!isPreviewOn)}
        />
      </View>
      <ScreenFooter>
        <Button label={t('next')} onPress={confirmAdjustment} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
  },
});
