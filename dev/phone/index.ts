import { App } from '@buriti/mobile/src/App';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { createBrowserDevice } from './browserDevice';
import { readBrowserSettings } from './browserSettings';

// On by default only on a phone. It hides inactive tabs, which keeps them out of the keyboard's tab order.
enableScreens();

const settings = readBrowserSettings();
const device = createBrowserDevice(settings);

registerRootComponent(() => createElement(App, { device, settings }));
