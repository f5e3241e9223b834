import { listDistinct } from '../../collections.js';

const MAX_NAMES = 8;

const ROAD_CLASS_BY_HIGHWAY = new Map(
  Object.entries({
    motorway: ['motorway', 'motorway_link'],
    trunk: ['trunk', 'trunk_link'],
    primary: ['primary', 'primary_link'],
    secondary: ['secondary', 'secondary_link'],
    tertiary: ['tertiary', 'tertiary_link'],
    residential: ['residential', 'unclassified', 'living_street', 'road'],
    service: ['service', 'busway'],
    path: ['pedestrian', 'footway', 'cycleway', 'path', 'steps', 'track', 'bridleway'],
  }).flatMap(([roadClass, highways]) => highways.map((highway) => [highway, roadClass])),
);

const NAME_KEYS = [
  'name',
  'name:en',
  'short_name',
  'alt_name',
  'official_name',
  'loc_name',
  'int_name',
  'brand',
];
const TRANSLATED_NAME_KEY = /^name:[a-z]{2,3}(-\w+)?$/;

const PLACE_KEYS = [
  'amenity',
  'building',
  'craft',
  'healthcare',
  'historic',
  'landuse',
  'leisure',
  'man_made',
  'natural',
  'office',
  'place',
  'shop',
  'tourism',
];
const SETTLEMENT_TYPES = ['city', 'town', 'village'];
const PROMINENT_TAGS = Object.entries({
  aeroway: ['aerodrome', 'terminal'],
  amenity: ['hospital', 'university', 'townhall', 'theatre'],
  leisure: ['stadium', 'park'],
  place: [...SETTLEMENT_TYPES, 'suburb'],
  railway: ['station', 'halt'],
  shop: ['mall'],
  tourism: ['attraction', 'museum', 'zoo'],
});

// A car park with no `access` tag is public by OpenStreetMap's convention.
const PUBLIC_ACCESS_VALUES = [undefined, 'unknown', 'yes', 'public', 'permissive', 'designated'];
const EXCLUDED_PARKING_TYPES = ['garage_boxes', 'garages', 'carports', 'sheds', 'bicycle'];

export function getRoadClass(tags) {
  return ROAD_CLASS_BY_HIGHWAY.get(tags.highway);
}

/** The main name first. */
export function listNames(tags) {
  const keys = [...NAME_KEYS, ...Object.keys(tags).filter((key) => TRANSLATED_NAME_KEY.test(key))];
  const names = keys.flatMap((key) => tags[key]?.split(';') ?? []).map((name) => name.trim());
  return listDistinct(names).slice(0, MAX_NAMES);
}

export function isProminentPlace(tags) {
  return PROMINENT_TAGS.some(([key, values]) => values.includes(tags[key]));
}

export function isNamedPlace(tags) {
  return (
    Boolean(tags.name) &&
    (PLACE_KEYS.some((key) => tags[key]) || isProminentPlace(tags)) &&
    listNames(tags).length > 0
  );
}

export function isSettlement(tags) {
  return SETTLEMENT_TYPES.includes(tags.place);
}

export function parseAddress(tags) {
  // Japanese addresses name a neighbourhood and a block, not a street.
  const neighbourhood = `${tags['addr:quarter'] ?? ''}${tags['addr:neighbourhood'] ?? ''}`;
  const houseNumber = [tags['addr:block_number'], tags['addr:housenumber']]
    .filter(Boolean)
    .join('-');
  return {
    street: tags['addr:street'] || tags['addr:place'] || neighbourhood || null,
    houseNumber: houseNumber.trim() || null,
    city: tags['addr:city'],
    district: tags['addr:suburb'] ?? tags['addr:district'],
    state: tags['addr:state'] ?? tags['addr:province'],
    postcode: tags['addr:postcode'],
  };
}

export function isPublicLot(tags) {
  const carAccess = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle;
  return (
    tags.amenity === 'parking' &&
    [tags.access, carAccess].every((value) => PUBLIC_ACCESS_VALUES.includes(value)) &&
    !EXCLUDED_PARKING_TYPES.includes(tags.parking)
  );
}

export function parseLot({ name, fee, capacity }) {
  return {
    name: name ?? null,
    // Any other value is `yes`, a price or the hours that are charged.
    hasFee: [undefined, 'unknown'].includes(fee) ? null : !['no', 'free', 'donation'].includes(fee),
    capacity: /^[1-9]\d{0,4}$/.test(capacity) ? Number(capacity) : null,
  };
}
