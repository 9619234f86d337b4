const React = require('react');

const actual = jest.requireActual('react-native-safe-area-context');

const METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

const useOr = (context, fallback) => React.useContext(context) ?? fallback;

// The real provider draws nothing until the native side has measured the screen.
module.exports = {
  ...actual,
  initialWindowMetrics: METRICS,
  SafeAreaProvider: props =>
    React.createElement(actual.SafeAreaProvider, {
      ...props,
      initialMetrics: METRICS,
    }),
  useSafeAreaInsets: () => useOr(actual.SafeAreaInsetsContext, METRICS.insets),
  useSafeAreaFrame: () => useOr(actual.SafeAreaFrameContext, METRICS.frame),
};
