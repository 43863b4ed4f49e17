import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

const FRESH_MS = 30_000;

/** A tab stays mounted, so nothing else would renew its results when the user comes back. */
export function useRefreshOnReturn({ dataUpdatedAt, refetch }) {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (Date.now() - dataUpdatedAt > FRESH_MS)
          refetch({ cancelRefetch: false });
      }),
    [navigation, dataUpdatedAt, refetch],
  );
}
