import '../global.css';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import { createDeviceDependencies } from '../src/store/createDeviceDependencies';
import type { AppDependencies } from '../src/store/dependencies';
import { FakeCardTerminal } from './fakeCardTerminal';
import { FakePrinter } from './fakePrinter';

/** The API runs beside Metro, so a phone reaches it at the host that served the bundle. */
function getDevelopmentServerUrl(): string {
  const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? window.location.hostname;
  return `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

// It approves every charge until the console sets `fakeCardTerminal.behaviour`.
const fakeCardTerminal = new FakeCardTerminal();
Object.assign(globalThis, { fakeCardTerminal });

const dependencies: AppDependencies = {
  ...createDeviceDependencies(getDevelopmentServerUrl()),
  createCardTerminal: () => fakeCardTerminal,
};

// A phone keeps its real Bluetooth adapter. In a browser, the console steers `fakePrinter`.
if (Platform.OS === 'web') {
  dependencies.printer = new FakePrinter();
  Object.assign(globalThis, { fakePrinter: dependencies.printer });
}

registerRootComponent(() => createElement(App, { dependencies }));
