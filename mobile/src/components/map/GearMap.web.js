import { lazy, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { mapColors } from '../../theme/mapColors';

const LeafletMap = lazy(() => import('./leaflet/LeafletMap.web'));

export function GearMap(props) {
  const { land } = mapColors(useTheme());
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: land }]}>
      <Suspense>
        <LeafletMap {...props} />
      </Suspense>
    </View>
  );
}
