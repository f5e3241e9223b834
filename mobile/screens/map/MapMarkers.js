import { Fragment, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { ApproximateArea } from '../../components/map/ApproximateArea.js';
import { LabelMarker } from '../../components/map/LabelMarker.js';
import { PinMarker } from '../../components/map/PinMarker.js';
import { formatCount, formatNumber } from '../../utils/format.js';
import { addPriceLabels, calculateZoom, groupMarkers } from '../../utils/map/markerGroups.js';
import { MAP_LAYERS } from './mapLayers.js';

function countVisiblePins({ layerCounts }, hiddenLayers) {
  return Object.entries(layerCounts)
    .filter(([layer]) => !hiddenLayers.includes(layer))
    .reduce((total, [, count]) => total + count, 0);
}

function listVisiblePoints(pins, clusters, hiddenLayers) {
  const visiblePins = pins.filter((pin) => !hiddenLayers.includes(pin.layer));
  const visibleClusters = clusters
    .map((cluster) => ({ ...cluster, count: countVisiblePins(cluster, hiddenLayers) }))
    .filter((cluster) => cluster.count > 0);
  return [...visiblePins, ...visibleClusters];
}

function getPriceText({ count, pins: [pin] }) {
  return count === 1 && pin ? MAP_LAYERS[pin.layer].getMarker(pin).text : undefined;
}

function renderGroup({ id, lat, lng, count, pins, priceText }, onPress) {
  const markerProps = { id, lat, lng, onPress };
  if (count > 1 || pins.length === 0) {
    return (
      <LabelMarker
        {...markerProps}
        variant="cluster"
        text={formatNumber(count)}
        label={formatCount(count, 'pin')}
      />
    );
  }
  const [pin] = pins;
  const { getMarker, getTitle, approximateRadiusMeters } = MAP_LAYERS[pin.layer];
  if (priceText) {
    return <LabelMarker {...markerProps} variant="price" text={priceText} label={getTitle(pin)} />;
  }
  return (
    <>
      {approximateRadiusMeters && (
        <ApproximateArea center={pin} radiusMeters={approximateRadiusMeters} />
      )}
      <PinMarker {...markerProps} kind={getMarker(pin).kind} label={getTitle(pin)} />
    </>
  );
}

/** One marker for each pin, or for each group of pins and server clusters that would overlap. */
export function MapMarkers({ bbox, pins, clusters, hiddenLayers, onPressGroup }) {
  const { width } = useWindowDimensions();
  const zoom = calculateZoom(bbox, width);
  const groups = useMemo(
    () =>
      addPriceLabels(
        groupMarkers(listVisiblePoints(pins, clusters, hiddenLayers), zoom),
        zoom,
        getPriceText,
      ),
    [pins, clusters, hiddenLayers, zoom],
  );

  // Markers are memoized, so their callback must keep its identity.
  const handlePress = useLatestCallback((id) =>
    onPressGroup(groups.find((group) => group.id === id)),
  );

  return groups.map((group) => (
    <Fragment key={group.id}>{renderGroup(group, handlePress)}</Fragment>
  ));
}
