import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { useTheme } from '../theme';
import { preloadScreen } from './lazyScreen';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { background, screens, tabs } from './registry';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();
const documentTitle = { formatter: () => 'Baby Gear' };
// Not the system's modal presentation, which would cover toasts and the confirmation sheet.
const slidesUp = { animation: 'slide_from_bottom' };

const FIRST_SCREEN_MS = 1000;

// One by one, behind the first screen, so that every screen opens once the network has gone.
async function preloadScreens() {
  for (const route of [...tabs, ...screens]) await preloadScreen(route);
}

function useNavigationTheme() {
  const { dark, colors } = useTheme();
  return useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [dark, colors]);
}

export function SignedInApp() {
  useEffect(() => {
    const timer = setTimeout(preloadScreens, FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={documentTitle}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {screens.map(({ name, component, modal }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={modal ? slidesUp : undefined}
          />
        ))}
      </Stack.Navigator>
      {background.map((Worker, index) => (
        <Worker key={index} />
      ))}
    </NavigationContainer>
  );
}
