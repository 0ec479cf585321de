import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../src/App';
import './browser.css';
import { createDevEnvironment } from './createDevEnvironment';
import { DevMenu } from './menu/DevMenu';

const environment = createDevEnvironment();

registerRootComponent(() =>
  createElement(App, { services: environment.services }, createElement(DevMenu, { environment })),
);
