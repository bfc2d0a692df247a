import { configureGlobal } from 'fast-check';
import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configureGlobal({ seed: Number(process.env.FAST_CHECK_SEED ?? 1) });

// Messages are collected, not thrown, because React and promise chains would catch the exception.
// A test that expects an error replaces the method: jest.spyOn(console, 'error').mockImplementation().
const consoleErrors: string[] = [];

beforeEach(() => {
  console.error = (...args) => consoleErrors.push(format(...args));
});

afterEach(() => {
  const messages = consoleErrors.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console.error:\n\n${messages.join('\n\n')}`);
  }
});

// react-native-dropdownalert and react-native-modal use these APIs, which would warn in every file.
const LIBRARY_DEPRECATION = /^(SafeAreaView|InteractionManager) has been deprecated/;
const printWarning = console.warn;

console.warn = (...args) => {
  if (!LIBRARY_DEPRECATION.test(format(...args))) {
    printWarning(...args);
  }
};
