import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createPhoneServices } from './src/services/phone/phone-services';

void preventAutoHideAsync();

const services = createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
