import { onlineManager } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { App } from '../src/App';
import type { FakeApi } from './fakeApi';
import { createFakeDevice } from './fakes/device';
import { TEST_SETTINGS } from './testAccount';

/** Starts the whole app. Passing the same `device` again is a restart with its storage intact. */
export async function renderApp(api: FakeApi, device = createFakeDevice()) {
  api.install();
  onlineManager.setOnline(true);
  await renderAsync(<App device={device} settings={TEST_SETTINGS} />);
  return device;
}
