import Startup from './src/bootstrap/Startup';
import InterfaceProviders from './src/providers/InterfaceProviders';

export default function App({ services }) {
  return (
    <InterfaceProviders appInfo={services.appInfo}>
      <Startup services={services} />
    </InterfaceProviders>
  );
}
