import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from './theme';

/** Keeps its children inside the safe area and above the keyboard. */
export function Screen({ children }: PropsWithChildren) {
  const { colors, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View
      style={[styles.fill, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}
    >
      {isFocused && <StatusBar style={dark ? 'light' : 'dark'} />}
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
