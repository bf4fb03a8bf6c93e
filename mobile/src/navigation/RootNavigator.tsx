import type { Member } from '@buriti/contracts/api/member';
import { NavigationContainer, useNavigationContainerRef, type ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentType } from 'react';
import { useTheme } from 'react-native-paper';
import { ONBOARDING_SCREENS } from '../features/activation/routes';
import { MemberContext, useMemberQuery } from '../hooks/useMember';
import { useDevice } from '../providers/environment';
import { LanguageSync } from '../providers/LanguageSync';
import { LiveUpdates } from '../providers/LiveUpdates';
import { useSession } from '../providers/sessionContext';
import { createNavigationTheme } from '../theme/libraryThemes';
import { FEATURES } from './features';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// Only the screens of the current stage exist, so going back never returns to a finished step.
const SCREENS_BY_STAGE = {
  ...ONBOARDING_SCREENS,
  signedIn: FEATURES.reduce((screens, feature) => ({ ...screens, ...feature.screens }), {
    Tabs: TabNavigator,
  }),
};

const BACKGROUND_COMPONENTS = [
  LiveUpdates,
  LanguageSync,
  ...FEATURES.flatMap(({ Background }) => Background ?? []),
];

function getStage(hasSession: boolean, member: Member | null | undefined): keyof typeof SCREENS_BY_STAGE {
  if (!hasSession) return 'signedOut';
  if (member === undefined) return 'memberUnknown';
  if (member === null) return 'profileRequired';
  return member.disclaimerAckAt ? 'signedIn' : 'disclaimerRequired';
}

export function RootNavigator() {
  const { crashReporter } = useDevice();
  const { session } = useSession();
  const { data: member } = useMemberQuery();
  const paperTheme = useTheme();
  const theme = useMemo(() => createNavigationTheme(paperTheme), [paperTheme]);
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const [isNavigationReady, setNavigationReady] = useState(false);
  const stage = getStage(session !== null, member);

  return (
    <MemberContext value={member ?? null}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        documentTitle={{ enabled: false }}
        onReady={() => setNavigationReady(true)}
        onStateChange={() => crashReporter.setScreenName(navigationRef.getCurrentRoute()?.name ?? stage)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(SCREENS_BY_STAGE[stage]).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Stack.Navigator>
        {stage === 'signedIn' &&
          isNavigationReady &&
          BACKGROUND_COMPONENTS.map((Background, index) => <Background key={index} />)}
      </NavigationContainer>
    </MemberContext>
  );
}
