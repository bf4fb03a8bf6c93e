import { memberApi } from '@buriti/contracts/api/member';
import { act, waitFor } from '@testing-library/react-native';
import { createFakeApi } from '../../test/fakeApi';
import { createFakeDevice } from '../../test/fakes/device';
import { renderScreen } from '../../test/renderScreen';
import { TEST_MEMBER } from '../../test/testAccount';
import { LanguageSync } from './LanguageSync';

async function renderWithPreference(preference: string) {
  const api = createFakeApi();
  const device = createFakeDevice();
  api.respond(memberApi.savePreferences, ({ body }) => ({ data: { ...TEST_MEMBER, ...body } }));
  await device.database.preferences.write('language', preference);
  await renderScreen(LanguageSync, { api, device });
  return () => api.getRequests(memberApi.savePreferences).map(({ body }) => body);
}

test("nothing is sent when the server has the app's language", async () => {
  const listRequestBodies = await renderWithPreference('pt-BR');
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  expect(listRequestBodies()).toEqual([]);
});

test("a stored preference that differs from the server's is sent", async () => {
  const listRequestBodies = await renderWithPreference('en');
  await waitFor(() => expect(listRequestBodies()).toEqual([{ language: 'en' }]));
});
