import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { readBuildSettings } from './src/config/buildSettings';
import { createExpoDevice } from './src/device/expo/device';

void SplashScreen.preventAutoHideAsync();

const settings = readBuildSettings();
const device = createExpoDevice(settings);

registerRootComponent(() => createElement(App, { device, settings }));
