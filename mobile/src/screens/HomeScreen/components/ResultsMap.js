import { useEffect, useMemo, useRef, useState } from 'react';
import { GearMap } from '../../../components/map/GearMap';
import { MIN_ZOOM } from '../../../components/map/geometry';
import { Panel, Rating, Row, Sheet } from '../../../components/ui';
import { Limits } from '../../../generated/limits';
import { useSearch } from '../../../state/search';
import { useClusters } from '../useClusters';
import { useOpenResult } from '../useOpenResult';

// A pan can come as several moves; only where it ends is searched.
const SETTLE_MS = 350;
const NO_PINS = [];

const areaOf = ({ lat, lng, radiusKm }) => ({
  lat,
  lng,
  radiusKm: Math.min(
    Limits.maxRadiusKm,
    Math.max(Limits.minRadiusKm, Math.ceil(radiusKm)),
  ),
});

function storePin({ name, isOwn, ratingAvg, ratingCount }) {
  if (isOwn) return { text: 'Your store', label: `${name}, your store` };
  if (ratingCount === 0) return { text: 'New', label: `${name}, new` };
  const text = ratingAvg.toFixed(1);
  return { text, icon: 'star', label: `${name}, rated ${text}` };
}

/** The area to show. It changes when a place or radius is chosen, and not when the map is moved. */
function useFocus(place, area) {
  const reason = `${useSearch((state) => state.recentred)} ${place.lat} ${place.lng}`;
  const [shown, setShown] = useState({ reason, area });
  if (shown.reason !== reason) setShown({ reason, area });
  return shown.area;
}

export function ResultsMap({
  place,
  area,
  pins: stores = NO_PINS,
  selectedId,
  insets,
}) {
  const map = useRef(null);
  const settling = useRef(null);
  const setMapArea = useSearch((state) => state.setMapArea);
  const focus = useFocus(place, area);
  const { openStore } = useOpenResult();
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [neighbours, setNeighbours] = useState(null);
  const clusters = useClusters(stores, zoom);

  useEffect(() => () => clearTimeout(settling.current), [focus]);

  function follow(view, byUser) {
    setZoom(view.zoom);
    if (!byUser) return;
    clearTimeout(settling.current);
    settling.current = setTimeout(() => setMapArea(areaOf(view)), SETTLE_MS);
  }

  const pins = useMemo(
    () =>
      clusters.map(({ id, lat, lng, stores: members, splitZoom }) => {
        const pin = {
          id,
          lat,
          lng,
          selected: members.some((store) => store.id === selectedId),
        };
        if (members.length === 1)
          return {
            ...pin,
            ...storePin(members[0]),
            onPress: () => openStore(members[0]),
          };
        return {
          ...pin,
          isCluster: true,
          text: String(members.length),
          label: `${members.length} stores`,
          onPress: () =>
            splitZoom
              ? map.current.zoomTo({ lat, lng, zoom: splitZoom })
              : setNeighbours(members),
        };
      }),
    [clusters, selectedId, openStore],
  );

  function chooseNeighbour(store) {
    setNeighbours(null);
    openStore(store);
  }

  return (
    <>
      <GearMap
        ref={map}
        label="Map of stores"
        focus={focus}
        insets={insets}
        origin={place}
        circle={area}
        pins={pins}
        onView={follow}
      />
      <Sheet
        visible={neighbours !== null}
        title="Stores at this spot"
        onClose={() => setNeighbours(null)}
      >
        <Panel flush>
          {neighbours?.map((store) => (
            <Row
              key={store.id}
              icon="storefront-outline"
              title={store.name}
              subtitle={store.isOwn ? 'Your store' : undefined}
              trailing={
                <Rating average={store.ratingAvg} count={store.ratingCount} />
              }
              onPress={() => chooseNeighbour(store)}
            />
          ))}
        </Panel>
      </Sheet>
    </>
  );
}
