import { idGenerator } from '../../src/services/idGenerator';

jest.mock('expo-crypto', () => ({ randomUUID: () => '3b241101-e2bb-4255-8caf-4136c566a962' }));

test('takes UUIDs from expo-crypto', () => {
  expect(idGenerator.createUuid()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});
