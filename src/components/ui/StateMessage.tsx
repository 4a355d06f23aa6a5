import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { spacing, useAppTheme } from './theme';
import { useIsShortScreen } from './useIsShortScreen';

export interface StateDescription {
  icon: IconName;
  title: string;
  hint: string;
}

/** Fills the free space of a screen with an empty, offline or failed state. */
export function StateMessage({ icon, title, hint, children }: PropsWithChildren<StateDescription>) {
  const { colors } = useAppTheme();
  const diameter = useIsShortScreen() ? 56 : 88;
  const circleStyle = { width: diameter, height: diameter, borderRadius: diameter / 2 };
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={[styles.circle, circleStyle, { backgroundColor: colors.surfaceVariant }]}>
        <Icon name={icon} size={diameter / 2 - spacing.xs} />
      </View>
      <Text variant="heading" role="heading" aria-live="polite" style={styles.text}>
        {title}
      </Text>
      <Text color="onSurfaceVariant" style={styles.text}>
        {hint}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  circle: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.md },
  text: { maxWidth: 330, textAlign: 'center' },
});
