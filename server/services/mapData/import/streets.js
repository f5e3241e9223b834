import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import { groupBy, listDistinct } from '../../collections.js';
import { calculateCenter, clusterByProximity, createNearestFinder } from './spatial.js';

const MAX_TAG_DISTANCE_METERS = 500;
const MIN_PROMINENT_RADIUS_METERS = 400;

// A member of a street is one of its addresses, or a point of one of its roads.
function isAddress(member) {
  return !member.names;
}

function splitByTown(members, findTown) {
  const findTaggedMember = createNearestFinder(members.filter((member) => member.city));
  return groupBy(
    members,
    (member) =>
      member.city ?? findTaggedMember(member, MAX_TAG_DISTANCE_METERS)?.city ?? findTown(member),
  );
}

function createStreet(members, town) {
  const addresses = members.filter(isAddress);
  const roadPoints = members.filter((member) => !isAddress(member));
  const outline = roadPoints.length > 0 ? roadPoints : addresses;
  // The mean of a curved street lies beside it.
  const { lat, lng } = createNearestFinder(outline)(calculateCenter(outline));
  const names = listDistinct([outline[0].street, ...roadPoints.flatMap((point) => point.names)]);
  const isProminent = outline.some(
    (member) => calculateDistanceMeters({ lat, lng }, member) >= MIN_PROMINENT_RADIUS_METERS,
  );
  return { names, town, lat, lng, addresses, isProminent };
}

/** The points of the named roads, each with its road's `street` and `names`. */
export function listRoadPoints(roads) {
  return roads
    .filter((road) => road.names.length > 0)
    .flatMap(({ names, points }) =>
      points.map(({ lat, lng }) => ({ lat, lng, street: names[0], names })),
    );
}

/**
 * Joins the roads and addresses that share a name into streets. One name gives several streets
 * where its parts lie apart or in different towns.
 */
export function assembleStreets({ roads, addresses }, findTown) {
  const groups = groupBy(listRoadPoints(roads).concat(addresses), (member) =>
    member.street.toLowerCase(),
  );
  return [...groups.values()]
    .flatMap(clusterByProximity)
    .flatMap((cluster) => [...splitByTown(cluster, findTown)])
    .map(([town, members]) => createStreet(members, town));
}
