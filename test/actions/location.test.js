import { createFakeLocation } from '../../dev/fakes/fakeLocation';
import { refreshPosition, requestPosition } from '../../src/actions/location';
import { createFreshContext } from '../support/storedData';

function createLocationContext(options) {
  return createFreshContext({
    location: createFakeLocation({ position: { lat: 35, lng: 135 }, ...options }),
  });
}

const getPosition = ({ state }) => state.session.getState().position;

describe('requestPosition', () => {
  test('asks for the permission and stores the position', async () => {
    const context = await createLocationContext();

    await requestPosition(context);

    expect(getPosition(context)).toEqual({ lat: 35, lng: 135, accuracyMeters: 10 });
  });

  test.each([
    ['location_denied', { permission: 'denied' }],
    ['location_services_off', { errorCode: 'location_services_off' }],
    ['location_timeout', { errorCode: 'location_timeout' }],
  ])('rejects with %s', async (code, options) => {
    await expect(requestPosition(await createLocationContext(options))).rejects.toMatchObject({
      code,
    });
  });
});

describe('refreshPosition', () => {
  test('never asks for the permission', async () => {
    const context = await createLocationContext();

    await refreshPosition(context);

    expect(context.services.location.permission).toBe('undetermined');
  });

  test('stores the position when the permission is granted', async () => {
    const context = await createLocationContext({ permission: 'granted' });

    await refreshPosition(context);

    expect(getPosition(context)).toEqual({ lat: 35, lng: 135, accuracyMeters: 10 });
  });

  test.each([
    ['a revoked permission', { permission: 'denied' }],
    ['a timeout', { permission: 'granted', errorCode: 'location_timeout' }],
  ])('clears the previous position after %s', async (_, options) => {
    const context = await createLocationContext(options);
    context.state.session.setState({ position: { lat: 43, lng: 141 } });

    await refreshPosition(context);

    expect(getPosition(context)).toBeNull();
  });
});
