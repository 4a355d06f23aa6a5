import { Platform, ReactNativeVersion } from 'react-native';

// The preset reports version 1000.0, whose minor number makes Paper's Chip take a legacy code path.
Platform.constants.reactNativeVersion.minor = ReactNativeVersion.minor;
