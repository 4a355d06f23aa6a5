import { Platform } from 'react-native';
import { version } from 'react-native/package.json';

// The preset reports version 1000.0, whose minor number makes Paper's Chip take a legacy code path.
Platform.constants.reactNativeVersion.minor = Number(version.split('.')[1]);
