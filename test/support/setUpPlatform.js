import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

// react-native-modal and react-native-drawer-layout still use InteractionManager.
const ALLOWED_WARNING_PREFIX = 'InteractionManager has been deprecated';

const consoleErrors = [];

// Recorded rather than thrown, because the code that logs a message could catch the exception.
for (const method of ['error', 'warn']) {
  console[method] = (...values) => {
    const message = format(...values);
    if (message.startsWith(ALLOWED_WARNING_PREFIX)) return;
    consoleErrors.push(new Error(`Unexpected console.${method}: ${message}`));
  };
}

afterEach(() => {
  const [firstError] = consoleErrors.splice(0);
  if (firstError) throw firstError;
});

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

// The test renderer has no layout, so FlashList gets a 900-point viewport of 100-point rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasure = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createMeasure(900),
    measureFirstChildLayout: createMeasure(900),
    measureItemLayout: createMeasure(100),
  };
});
