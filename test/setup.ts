import {configure} from '@testing-library/react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';

// SafeAreaProvider renders nothing until it has metrics, which only native code measures.
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: {x: 0, y: 0, width: 1280, height: 800},
    insets: {top: 0, right: 0, bottom: 0, left: 0},
  },
}));

configureReanimatedLogger({level: ReanimatedLogLevel.error});

// The first render of a test file also loads React Native's lazy modules.
configure({asyncUtilTimeout: 20_000});
