import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useEditorLauncher } from '../components/editor/useEditorLauncher';
import { GalleryButton } from '../components/home/GalleryButton';
import { Hero } from '../components/home/Hero';
import { HomeHeader } from '../components/home/HomeHeader';
import { PickerNotice } from '../components/home/PickerNotice';
import { RecentIdentifications } from '../components/home/RecentIdentifications';
import { SamplePictures } from '../components/home/SamplePictures';
import { TakePhotoButton } from '../components/home/TakePhotoButton';
import { Screen } from '../components/ui/Screen';
import { ScreenFooter } from '../components/ui/ScreenFooter';
import { spacing } from '../components/ui/theme';
import { useServices } from '../services/context';
import { useIdentifications } from '../services/identifications/hooks';

export default function HomeScreen() {
  const { editor } = useServices();
  const identifications = useIdentifications();
  const launchEditor = useEditorLauncher();

  // Android may destroy the app while the camera is open, and then restarts it on this screen.
  useEffect(() => void launchEditor(editor.recoverPendingPhoto()), [editor, launchEditor]);

  return (
    <Screen>
      <HomeHeader />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Hero />
        {identifications.length > 0 ? (
          <RecentIdentifications identifications={identifications} />
        ) : (
          <SamplePictures />
        )}
      </ScrollView>
      <ScreenFooter>
        <PickerNotice />
        <TakePhotoButton />
        <GalleryButton />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xs,
  },
});
