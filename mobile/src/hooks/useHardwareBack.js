import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `onBack` is given, Android's back button calls it instead of closing the screen. */
export function useHardwareBack(onBack) {
  const navigation = useContext(NavigationContext);
  const isWanted = Boolean(onBack);
  const onPress = useEffectEvent(() => {
    if (!navigation.isFocused()) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isWanted) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      onPress(),
    );
    return () => subscription.remove();
  }, [isWanted]);
}
