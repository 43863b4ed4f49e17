import L from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { lngNear } from '../geometry';

const CENTRED = {
  position: 'absolute',
  width: 'max-content',
  transform: 'translate(-50%, -50%)',
};

/** Shows its children on a point. With `onPress` it is a button; without, decoration. */
export function LeafletMarker({
  map,
  point,
  label,
  raised,
  pane = 'markerPane',
  onPress,
  children,
}) {
  const [element] = useState(() => document.createElement('div'));
  const { lat } = point;
  const lng = lngNear(point.lng, Math.round(map.getCenter().lng));
  const interactive = Boolean(onPress);
  const zIndexOffset = (interactive ? 1000 : 0) + (raised ? 1000 : 0);
  const press = useEffectEvent(() => onPress());

  useEffect(() => {
    const marker = L.marker([lat, lng], {
      icon: L.divIcon({ html: element, className: '', iconSize: [0, 0] }),
      pane,
      interactive,
      keyboard: false,
      zIndexOffset,
    });
    // Leaflet's click, unlike the browser's, does not follow a drag that began on the marker.
    marker.on('click', () => press()).addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, element, lat, lng, pane, interactive, zIndexOffset]);

  function pressByKey(event) {
    if (event.key === 'Enter' || event.key === ' ') onPress();
  }

  const role = interactive
    ? {
        role: 'button',
        tabIndex: 0,
        'aria-label': label,
        onKeyDown: pressByKey,
      }
    : { 'aria-hidden': true };
  return createPortal(
    <div {...role} style={CENTRED}>
      {children}
    </div>,
    element,
  );
}
