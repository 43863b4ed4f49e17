import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from '../theme';
import { Background } from './Background';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { screens } from './registry';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();
const documentTitle = { formatter: () => 'Baby Gear' };
// Not the system's modal presentation, which would cover toasts and the confirmation sheet.
const slidesUp = { animation: 'slide_from_bottom' };

function useNavigationTheme() {
  const { dark, colors } = useTheme();
  return useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [dark, colors]);
}

export function SignedInApp() {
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
      <Background />
    </NavigationContainer>
  );
}
