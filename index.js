import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import App from './App';
import { appInfo } from './src/services/appInfo';
import { createCatalogFeed } from './src/services/catalogFeed';
import { clock } from './src/services/clock';
import { database } from './src/services/database';
import DateTimePicker from './src/services/DateTimePicker';
import { createDiagnostics } from './src/services/diagnostics';
import { documentPicker } from './src/services/documentPicker';
import { fileSharing } from './src/services/fileSharing';
import { fileStorage } from './src/services/fileStorage';
import { haptics } from './src/services/haptics';
import { idGenerator } from './src/services/idGenerator';
import { imageResizer } from './src/services/imageResizer';
import { location } from './src/services/location';
import StoreMap from './src/services/map/StoreMap';
import { network } from './src/services/network';
import { photoPicker } from './src/services/photoPicker';
import { createPlaceSearch } from './src/services/placeSearch';
import { settingsStorage } from './src/services/settingsStorage';
import { splashScreen } from './src/services/splashScreen';
import { urlLauncher } from './src/services/urlLauncher';
import { viewCapture } from './src/services/viewCapture';
import { zipArchive } from './src/services/zipArchive';

const { catalogUrl, diagnosticsUrl } = Constants.expoConfig.extra;

const services = {
  appInfo,
  catalogFeed: createCatalogFeed({ url: catalogUrl }),
  clock,
  database,
  diagnostics: createDiagnostics({ url: diagnosticsUrl }),
  documentPicker,
  fileSharing,
  fileStorage,
  haptics,
  idGenerator,
  imageResizer,
  location,
  logger: console,
  network,
  photoPicker,
  placeSearch: createPlaceSearch({ network }),
  settingsStorage,
  splashScreen,
  urlLauncher,
  viewCapture,
  zipArchive,
  DateTimePicker,
  StoreMap,
};

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
