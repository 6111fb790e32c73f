import { registerRootComponent } from 'expo';

import { DevApp } from './preview/DevApp';

registerRootComponent(DevApp);
