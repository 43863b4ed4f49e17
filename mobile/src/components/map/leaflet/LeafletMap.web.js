import 'leaflet/dist/leaflet.css';
import { useImperativeHandle } from 'react';
import { useTownsAround } from '../../../api/places';
import { MapPin, OriginDot } from '../MapPin';
import { Ground } from './Ground.web';
import { Labels } from './Labels.web';
import { LeafletMarker } from './LeafletMarker.web';
import { Ring, ringsFor } from './Rings.web';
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
  const rings = ringsFor(view, origin, circle);
  return (
    <>
      <Ground map={map} view={view} towns={towns} />
      {rings.map((ring) => (
        <Ring key={ring.id} map={map} {...ring} />
      ))}
      <Labels
        rings={rings}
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
          raised={pin.selected}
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
