import './global.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { getServerUrl } from './src/platform/serverUrl';
import { createDeviceDependencies } from './src/store/createDeviceDependencies';

const dependencies = createDeviceDependencies(getServerUrl());

registerRootComponent(() => createElement(App, { dependencies }));
