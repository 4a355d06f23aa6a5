import { useRouter } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { sizes, spacing } from './theme';

/** The back button and an optional title, with `children` as actions at the trailing edge. */
export function ScreenHeader({ title, children }: PropsWithChildren<{ title?: string }>) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label={t('back')} onPress={goBack} />
      <View style={styles.title}>
        {title && (
          <Text variant="label" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1, marginLeft: spacing.xs },
});
