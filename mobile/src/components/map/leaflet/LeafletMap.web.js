import 'leaflet/dist/leaflet.css';
import { useImperativeHandle } from 'react';
import { useTownsAround } from '../../../api/places';
import { MapPin, OriginDot } from '../MapPin';
import { Ground } from './Ground.web';
import { LeafletMarker } from './LeafletMarker.web';
import { Rings } from './Rings.web';
import { TownLabels } from './TownLabels.web';
import { useLeaflet } from './useLeaflet.web';

const FILL = {
  position: 'absolute',
  inset: 0,
  background: 'none',
  fontFamily: 'inherit',
};
const NO_TOWNS = [];

function Layers({ map, view, origin, circle, pins = [] }) {
  const towns = useTownsAround(view).data ?? NO_TOWNS;
  return (
    <>
      <Ground map={map} view={view} towns={towns} />
      <Rings map={map} view={view} origin={origin} circle={circle} />
      <TownLabels
        map={map}
        view={view}
        towns={towns}
        pins={pins}
        origin={origin}
      />
      {origin && (
        <LeafletMarker map={map} point={origin}>
          <OriginDot />
        </LeafletMarker>
      )}
      {pins.map((pin) => (
        <LeafletMarker
          key={pin.id}
          map={map}
          point={pin}
          label={pin.label}
          onPress={pin.onPress}
        >
          <MapPin {...pin} />
        </LeafletMarker>
      ))}
    </>
  );
}

/** A map that needs no tile service: coasts, towns and rings are drawn from bundled data. */
export default function LeafletMap({
  ref,
  label,
  focus,
  insets,
  onView,
  ...layers
}) {
  const { container, map, view } = useLeaflet({ focus, insets, onView });
  useImperativeHandle(ref, () => ({
    zoomTo: ({ lat, lng, zoom }) => map.setView([lat, lng], zoom),
  }));
  return (
    <>
      <div ref={container} role="group" aria-label={label} style={FILL} />
      {view && <Layers map={map} view={view} {...layers} />}
    </>
  );
}
