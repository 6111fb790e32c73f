import { registerRootComponent } from 'expo';

import { createNativeServices } from '@platform/createNativeServices';
import { App } from '@ui/app/App';

const services = createNativeServices(process.env.EXPO_PUBLIC_API_URL);

function ProductionApp() {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
