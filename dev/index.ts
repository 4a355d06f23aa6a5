import '@expo/metro-runtime';
import { Platform } from 'react-native';
import { loadCanvasKit } from './loadCanvasKit';

// On the web Skia captures CanvasKit when it is first imported, so the app is required afterwards.
const requireApp = (): typeof import('./startApp') => require('./startApp');

if (Platform.OS === 'web') void loadCanvasKit().then(() => requireApp().startInBrowser());
else requireApp().startOnPhone();
