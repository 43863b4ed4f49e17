import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** False for a screen that so far has only lain under another. */
export function useHasBeenShown() {
  const navigation = useNavigation();
  const [shown, setShown] = useState(navigation.isFocused);
  useEffect(
    () => navigation.addListener('focus', () => setShown(true)),
    [navigation],
  );
  return shown;
}
