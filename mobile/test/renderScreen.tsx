import { memberApi, type Member } from '@buriti/contracts/api/member';
import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType, ReactNode } from 'react';
import { ToastHost } from '../src/components/feedback/ToastHost';
import { MemberContext, useMemberQuery } from '../src/hooks/useMember';
import { EnvironmentContext } from '../src/providers/environment';
import { SessionContext } from '../src/providers/sessionContext';
import { ThemeProvider } from '../src/providers/ThemeProvider';
import { useLanguageSetup } from '../src/providers/useLanguageSetup';
import { queryKeys } from '../src/api/queryKeys';
import { createSessionStore } from '../src/store/sessionStore';
import { hideToast } from '../src/store/toastStore';
import { createFakeApi, type FakeApi } from './fakeApi';
import { createFakeDevice, type FakeDevice } from './fakes/device';
import { TEST_MEMBER, TEST_SESSION, TEST_SETTINGS } from './testAccount';

const Stack = createNativeStackNavigator();

interface RenderOptions {
  api?: FakeApi;
  device?: FakeDevice;
  params?: object;
  member?: Partial<Member>;
  offline?: boolean;
}

function MemberProvider({ children }: { children: ReactNode }) {
  useLanguageSetup();
  const { data: member } = useMemberQuery();
  return <MemberContext value={member ?? null}>{children}</MemberContext>;
}

/** Renders one screen for a signed-in member. Navigation to any other screen is recorded, not performed. */
export async function renderScreen<Props>(component: ComponentType<Props>, options: RenderOptions = {}) {
  const { api = createFakeApi(), device = createFakeDevice(), params, offline = false } = options;
  const member = { ...TEST_MEMBER, ...options.member };
  const environment = { device, settings: TEST_SETTINGS };
  const navigationActions: NavigationAction[] = [];

  api.install();
  api.respond(memberApi.getMember, () => ({ data: member }));
  onlineManager.setOnline(!offline);
  hideToast();

  await device.tokenStorage.write(TEST_SESSION);
  const sessionStore = createSessionStore(environment, []);
  await sessionStore.getState().restoreSession();
  const { scope } = sessionStore.getState();
  if (!scope) throw new Error('restoreSession left scope null');
  scope.queryClient.setQueryData(queryKeys.member, member);

  await renderAsync(
    <EnvironmentContext value={environment}>
      <ThemeProvider>
        <SessionContext value={scope}>
          <QueryClientProvider client={scope.queryClient}>
            <MemberProvider>
              <NavigationContainer onUnhandledAction={(action) => navigationActions.push(action)}>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen
                    name="ScreenUnderTest"
                    component={component as ComponentType}
                    initialParams={params}
                  />
                </Stack.Navigator>
              </NavigationContainer>
            </MemberProvider>
          </QueryClientProvider>
        </SessionContext>
        <ToastHost />
      </ThemeProvider>
    </EnvironmentContext>,
  );

  return { device, member, queryClient: scope.queryClient, getNavigationActions: () => navigationActions };
}
