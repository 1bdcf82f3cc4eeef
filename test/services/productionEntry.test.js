import { registerRootComponent } from 'expo';
import '../../index';
import { createAppServices } from '../support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0', extra: {} } }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@rnmapbox/maps', () => ({ StyleURL: {} }));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-zip-archive', () => ({ ErrorCodes: {} }));

test('passes App the same set of services that the screens are tested with', async () => {
  const [[renderRoot]] = registerRootComponent.mock.calls;

  const { services } = renderRoot().props;

  expect(Object.keys(services).sort()).toEqual(Object.keys(await createAppServices()).sort());
});
