import './global.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { enableOfflineStart } from './src/platform/offlineStart';
import { getServerUrl } from './src/platform/serverUrl';
import { createDeviceDependencies } from './src/store/createDeviceDependencies';

const dependencies = createDeviceDependencies(getServerUrl());

enableOfflineStart();
registerRootComponent(() => createElement(App, { dependencies }));
