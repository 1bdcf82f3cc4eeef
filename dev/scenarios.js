import { AppError } from '../src/domain/errors/AppError';
import { createFailingFileServices, createFailingQueryServices } from './fakes/failingServices';
import { createFakeCatalogFeed } from './fakes/fakeCatalogFeed';
import { createFakeLocation } from './fakes/fakeLocation';
import { createFakeNetwork } from './fakes/fakeNetwork';
import { createFakePhotoPicker } from './fakes/fakePhotoPicker';
import { createFakePlaceSearch } from './fakes/fakePlaceSearch';
import { getSamplePosition } from './sample/sampleCatalog';
import {
  createCompleteHistory,
  createLargeHistory,
  createSampleHistory,
} from './sample/sampleHistory';

function createAtStoreServices() {
  return { location: createFakeLocation({ permission: 'granted', position: getSamplePosition() }) };
}

function createOfflineServices() {
  return {
    network: createFakeNetwork({ isOffline: true }),
    catalogFeed: createFakeCatalogFeed({ errorCode: 'network' }),
    placeSearch: createFakePlaceSearch({ errorCode: 'offline' }),
  };
}

/**
 * `createHistory(stores, now)` gives the visits of the first launch, and `createServices(services)`
 * returns replacements. Only a scenario with `isPersistent` keeps its data across reloads.
 */
export const SCENARIOS = {
  sample: { label: 'Sample history', isPersistent: true, createHistory: createSampleHistory },
  fresh: { label: 'Fresh install', isPersistent: true },
  'at-store': {
    label: 'Standing at a store',
    createHistory: createSampleHistory,
    createServices: createAtStoreServices,
  },
  complete: { label: 'Every store visited', createHistory: createCompleteHistory },
  large: {
    label: '50,000 visits',
    createHistory: createLargeHistory,
    createServices: createAtStoreServices,
  },
  offline: { label: 'Offline first launch', createServices: createOfflineServices },
  'offline-later': {
    label: 'Offline with history',
    createHistory: createSampleHistory,
    createServices: createOfflineServices,
  },
  'failing-feed': {
    label: 'Failing feed',
    createServices: () => ({
      catalogFeed: createFakeCatalogFeed({ errorCode: 'http_status', delayMs: 2000 }),
    }),
  },
  'failing-files': {
    label: 'Failing files and a partial feed',
    createHistory: createSampleHistory,
    createServices: createFailingFileServices,
  },
  'failing-queries': {
    label: 'Slow, failing queries',
    createHistory: createSampleHistory,
    createServices: createFailingQueryServices,
  },
  denied: {
    label: 'Denied permissions',
    createServices: () => ({
      location: createFakeLocation({ permission: 'denied' }),
      photoPicker: createFakePhotoPicker({ isDenied: true }),
    }),
  },
  'newer-database': {
    label: 'Startup failure',
    createServices: () => ({
      database: {
        openConnection: () => Promise.reject(new AppError('newer_database', 'Scenario failure')),
      },
    }),
  },
};
