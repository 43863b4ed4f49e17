import { useQuery } from '@tanstack/react-query';
import { codeQuery } from '../../api/code';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { mapColors } from '../../theme/mapColors';

const leafletCode = codeQuery({
  name: 'LeafletMap',
  load: () => import('./leaflet/LeafletMap.web'),
});

export function GearMap(props) {
  const { land } = mapColors(useTheme());
  const LeafletMap = useQuery(leafletCode).data;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: land }]}>
      {LeafletMap && <LeafletMap {...props} />}
    </View>
  );
}
