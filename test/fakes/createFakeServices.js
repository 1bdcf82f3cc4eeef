import { randomUUID } from 'node:crypto';
import { createFakeCatalogFeed } from '../../dev/fakes/fakeCatalogFeed';
import { createFakeDiagnostics } from '../../dev/fakes/fakeDiagnostics';
import { createFakeLocation } from '../../dev/fakes/fakeLocation';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createFakePhotoPicker } from '../../dev/fakes/fakePhotoPicker';
import { createFakeSettingsStorage } from '../../dev/fakes/fakeSettingsStorage';
import { createPlaceSearch } from '../../src/services/placeSearch';
import { NOW, STORES } from '../support/fixtures';
import { createFakeDatabase } from './fakeDatabase';
import { createFakeFileServices } from './fakeFileServices';

/** One phone with a fresh install. Starting the app twice with the same services is a restart. */
export async function createFakeServices({
  stores = STORES,
  now = NOW,
  language = 'en',
  ...overrides
} = {}) {
  const network = overrides.network ?? createFakeNetwork();
  const clock = { now, getNow: () => new Date(clock.now) };
  const logger = { warnings: [], warn: (name, error) => logger.warnings.push({ name, error }) };

  return {
    appInfo: { version: '1.0.0', platform: 'ios', getLanguageCodes: () => [language] },
    catalogFeed: createFakeCatalogFeed({ stores }),
    clock,
    database: await createFakeDatabase(),
    diagnostics: createFakeDiagnostics(),
    idGenerator: { createUuid: randomUUID },
    location: createFakeLocation(),
    logger,
    network,
    photoPicker: createFakePhotoPicker(),
    placeSearch: createPlaceSearch({ network }),
    settingsStorage: createFakeSettingsStorage(),
    ...createFakeFileServices(),
    ...overrides,
  };
}
