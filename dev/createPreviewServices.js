import { openDatabaseAsync } from 'expo-sqlite';
import { appInfo } from '../src/services/appInfo';
import { createCatalogFeed } from '../src/services/catalogFeed';
import { clock } from '../src/services/clock';
import { documentPicker } from '../src/services/documentPicker';
import { haptics } from '../src/services/haptics';
import { idGenerator } from '../src/services/idGenerator';
import { imageResizer } from '../src/services/imageResizer';
import { location } from '../src/services/location';
import { network } from '../src/services/network';
import { photoPicker } from '../src/services/photoPicker';
import { createPlaceSearch } from '../src/services/placeSearch';
import { settingsStorage } from '../src/services/settingsStorage';
import { splashScreen } from '../src/services/splashScreen';
import { urlLauncher } from '../src/services/urlLauncher';
import { viewCapture } from '../src/services/viewCapture';
import { createBrowserFileServices } from './fakes/browserFiles';
import { createFakeCatalogFeed } from './fakes/fakeCatalogFeed';
import { createFakeDiagnostics } from './fakes/fakeDiagnostics';
import { createFakeSettingsStorage } from './fakes/fakeSettingsStorage';
import PreviewDateTimePicker from './fakes/PreviewDateTimePicker';
import PreviewMap from './fakes/PreviewMap';
import { createSampleCatalog } from './sample/sampleCatalog';
import { seedHistory } from './sample/seedHistory';
import { SCENARIOS } from './scenarios';

const CATALOG_URL = process.env.EXPO_PUBLIC_CATALOG_URL;

function createScopedSettingsStorage(storageName) {
  return {
    getItem: (key) => settingsStorage.getItem(`${storageName}:${key}`),
    setItem: (key, value) => settingsStorage.setItem(`${storageName}:${key}`, value),
  };
}

export async function createPreviewServices(scenarioName) {
  const { isPersistent, createHistory, createServices } = SCENARIOS[scenarioName];
  // A real feed has its own storage, because a sync would refuse it over the sample catalog.
  const storageName = isPersistent ? `${scenarioName}-${CATALOG_URL ? 'feed' : 'sample'}` : null;

  const services = {
    appInfo,
    catalogFeed: CATALOG_URL
      ? createCatalogFeed({ url: CATALOG_URL })
      : createFakeCatalogFeed({ stores: createSampleCatalog() }),
    clock,
    database: { openConnection: () => openDatabaseAsync(storageName ?? ':memory:') },
    diagnostics: createFakeDiagnostics(),
    documentPicker,
    haptics,
    idGenerator,
    imageResizer,
    location,
    logger: console,
    network,
    photoPicker,
    placeSearch: createPlaceSearch({ network }),
    settingsStorage: storageName
      ? createScopedSettingsStorage(storageName)
      : createFakeSettingsStorage(),
    splashScreen,
    urlLauncher,
    viewCapture,
    DateTimePicker: PreviewDateTimePicker,
    StoreMap: PreviewMap,
    ...(await createBrowserFileServices(storageName)),
  };

  if (createHistory) await seedHistory(services, createHistory);
  return { ...services, ...createServices?.(services) };
}
