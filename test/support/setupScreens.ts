import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// react-native-modal triggers this deprecation warning, with a long stack trace, in every suite that opens a dialog.
const printWarning = console.warn;
console.warn = (...parameters) => {
  if (
    !String(parameters[0]).startsWith('InteractionManager has been deprecated')
  ) {
    printWarning(...parameters);
  }
};

// These tests run the whole app on real timers, so its state also changes between `act` calls.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
