import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { LogBox } from 'react-native';
import App from '../App';
import { createPreviewServices } from './createPreviewServices';
import PhoneFrame from './PhoneFrame';
import './preview.css';

const MAX_PHONE_WIDTH = 600;
const DEFAULT_SCENARIO = process.env.EXPO_PUBLIC_CATALOG_URL ? 'fresh' : 'sample';

// react-native-modal reads element.ref in a browser only.
LogBox.ignoreLogs(['Accessing element.ref was removed in React 19']);

const scenarioName =
  new URLSearchParams(window.location.search).get('scenario') ?? DEFAULT_SCENARIO;
const isWideWindow = window.innerWidth > MAX_PHONE_WIDTH;
// Only one document can open the database, and in a wide window that is the one in the frame.
const servicesPromise = isWideWindow ? null : createPreviewServices(scenarioName);

function PreviewApp() {
  return <App services={use(servicesPromise)} />;
}

function Root() {
  if (isWideWindow) return <PhoneFrame scenarioName={scenarioName} />;
  return (
    <Suspense>
      <PreviewApp />
    </Suspense>
  );
}

registerRootComponent(Root);
