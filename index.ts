import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
