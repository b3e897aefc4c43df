// SafeAreaProvider renders nothing until it has metrics, which only native code measures.
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: {x: 0, y: 0, width: 1280, height: 800},
    insets: {top: 0, right: 0, bottom: 0, left: 0},
  },
}));

// The sheet and modal libraries print these on every use under the test renderer.
const LIBRARY_WARNING =
  /^(Couldn't find the scrollable node|InteractionManager has been deprecated)/;
const printWarning = console.warn;
console.warn = (...values) => {
  if (!LIBRARY_WARNING.test(String(values[0]))) {
    printWarning(...values);
  }
};
