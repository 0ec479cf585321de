import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createPhoneServices } from './src/lib/services/createPhoneServices';

const services = createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
