import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasImportFailed } from '../../services/editor/editorState';
import { useEditorState } from '../../services/editor/useEditorState';
import { Text } from '../ui/Text';
import { spacing, useAppTheme } from '../ui/theme';
import { useIsShortScreen } from '../ui/useIsShortScreen';

const LIGHT_ARTWORK = require('../../../assets/hero-light.png') as number;
const DARK_ARTWORK = require('../../../assets/hero-dark.png') as number;

/** The artwork takes whatever height the rest of Home leaves. */
export function Hero() {
  const { t } = useTranslation('home');
  const { dark } = useAppTheme();
  const isShortScreen = useIsShortScreen();
  // On a short screen, the notice about a failed import takes the artwork's space.
  const isArtworkHidden = useEditorState(hasImportFailed) && isShortScreen;
  return (
    <View style={styles.hero}>
      {!isArtworkHidden && (
        <Image
          source={dark ? DARK_ARTWORK : LIGHT_ARTWORK}
          contentFit="contain"
          alt=""
          style={styles.artwork}
        />
      )}
      <Text variant={isShortScreen ? 'heading' : 'title'} role="heading">
        {t('headline')}
      </Text>
      <Text variant={isShortScreen ? 'caption' : 'body'} color="onSurfaceVariant">
        {t('tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  artwork: { flexGrow: 1, minHeight: 96, marginBottom: spacing.xs },
});
