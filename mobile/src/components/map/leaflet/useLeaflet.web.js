import L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { cameraFor, MAX_ZOOM, MIN_ZOOM, viewOf } from '../geometry';

const OPTIONS = {
  minZoom: MIN_ZOOM,
  maxZoom: MAX_ZOOM,
  zoomSnap: 0,
  zoomControl: false,
  attributionControl: false,
  // A screen that is covered has no size, and Leaflet would take that for a move.
  trackResize: false,
  // The end of a zoom animation would run on a map that has just been removed.
  zoomAnimation: false,
};

// From the bottom up, all below Leaflet's own panes.
const PANES = ['builtUp', 'water', 'grid', 'labels'];

const sizeOf = (map) => ({ width: map.getSize().x, height: map.getSize().y });

/** A Leaflet map in `container` that follows `focus` and reports each move once. */
export function useLeaflet({ focus, insets, onView }) {
  const container = useRef(null);
  const [map, setMap] = useState(null);
  const [view, setView] = useState(null);
  const steering = useRef(false);
  const shownFocus = useRef(null);

  const report = useEffectEvent(({ target }) => {
    const next = viewOf(
      { ...target.getCenter(), zoom: target.getZoom() },
      sizeOf(target),
    );
    if (!steering.current) shownFocus.current = { focus, left: true };
    setView(next);
    onView(next, !steering.current);
  });

  const fit = useEffectEvent((target) => {
    if (target.getContainer().clientWidth === 0) return;
    const shown = shownFocus.current;
    steering.current = true;
    target.invalidateSize({ animate: false });
    if (shown?.focus !== focus || !shown.left) {
      const { lat, lng, zoom } = cameraFor(focus, sizeOf(target), insets);
      target.stop();
      target.setView([lat, lng], zoom, { reset: true });
      shownFocus.current = { focus, left: false };
    }
    steering.current = false;
  });

  useEffect(() => {
    const created = L.map(container.current, OPTIONS).setView([0, 0], MIN_ZOOM);
    PANES.forEach((name, index) => {
      Object.assign(created.createPane(name).style, {
        zIndex: 100 + index,
        pointerEvents: 'none',
      });
    });
    created.on('moveend', (event) => report(event));
    const observer = new ResizeObserver(() => fit(created));
    observer.observe(container.current);
    setMap(created);
    return () => {
      observer.disconnect();
      created.off('moveend').remove();
    };
  }, []);

  useEffect(() => {
    if (map) fit(map);
  }, [map, focus]);

  return { container, map, view };
}

/** Keeps the layer that `create` makes on the map. `create` must be memoised. */
export function useLayer(map, create) {
  useEffect(() => {
    const layer = create().addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, create]);
}
