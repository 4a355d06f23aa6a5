import { Redirect, Stack } from 'expo-router';
import type { ComponentType } from 'react';
import { ThemeProvider } from 'react-native-paper';
import type { EditorSession } from '../../services/editor/editorState';
import { useEditorState } from '../../services/editor/useEditorState';
import { Screen } from '../ui/Screen';
import { darkTheme } from '../ui/theme';

// On iOS the swipe-back gesture would take over drags that start near the left edge.
const SCREEN_OPTIONS = { gestureEnabled: false };

interface Props {
  content: ComponentType<{ session: EditorSession }>;
}

/** An always-dark screen for the open session. A deep link without one leads to Home. */
export function EditorScreen({ content: Content }: Props) {
  const session = useEditorState((state) => state.session);
  if (!session) return <Redirect href="/" />;

  return (
    <ThemeProvider theme={darkTheme}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <Screen>
        <Content session={session} />
      </Screen>
    </ThemeProvider>
  );
}
