import { encodePolyline } from '@curbloop/domain/mapData/polyline.js';
import { insertMapRows } from '../../../db/mapData/imports.js';
import { groupBy, listDistinct } from '../../collections.js';
import { indexByHouseNumber } from '../geocoding/houseNumbers.js';
import { listIndexTerms } from '../geocoding/searchTerms.js';
import { expandUmlauts, transliterateText } from '../geocoding/words.js';
import { createAddressFormatter, formatLabel } from './labels.js';
import { assembleStreets } from './streets.js';
import { indexSurroundings } from './surroundings.js';

const MIN_CHAIN_BRANCH_COUNT = 3;

/** People type a whole postcode, or only its first part: "3511" of "3511 AB", "SW1A" of "SW1A 2AA". */
function listPostcodeForms(postcode) {
  const [firstPart = ''] = /^\d{4,}|^\w{3,}/.exec(postcode) ?? [];
  return [postcode, firstPart].map(transliterateText);
}

/** The columns that streets and places share. `addresses` supply the postcodes and districts. */
function createFeatureRow({ names, town, lat, lng, addresses }, { findMainCity }) {
  return {
    names: listDistinct([...names, ...names.map(expandUmlauts)]),
    town: town ?? null,
    area_names: listDistinct([
      findMainCity({ lat, lng }),
      ...addresses.flatMap(({ district, state }) => [district, state]),
    ]).filter((name) => name !== town),
    postcodes: listDistinct(
      listDistinct(addresses.map((address) => address.postcode)).flatMap(listPostcodeForms),
    ),
    lat,
    lng,
  };
}

function createStreetRow(street, surroundings) {
  return {
    ...createFeatureRow(street, surroundings),
    type: 'street',
    label: formatLabel(street.names[0], street.town),
    street: street.names[0],
    house_number: null,
    is_prominent: street.isProminent,
  };
}

function createPlaceRow(place, branchCount, surroundings, formatAddress) {
  const town = place.isSettlement ? place.names[0] : (place.city ?? surroundings.findTown(place));
  // The street tells the branches of a chain apart. A park or a station is known without one.
  const street = place.street ?? (place.isProminent ? null : surroundings.findStreet(place));
  return {
    ...createFeatureRow({ ...place, town, addresses: [place] }, surroundings),
    type: 'place',
    label: formatLabel(place.names[0], formatAddress(street, place.houseNumber), town),
    street,
    house_number: place.houseNumber,
    is_prominent: place.isProminent || branchCount >= MIN_CHAIN_BRANCH_COUNT,
  };
}

function* generateTermRows(featureRows) {
  for (const feature of featureRows) {
    for (const [term, priority] of listIndexTerms(feature)) {
      yield { term, priority, feature_id: feature.id, lat: feature.lat, lng: feature.lng };
    }
  }
}

function* generateAddressRows(streets, formatAddress) {
  for (const [streetId, { names, town, addresses }] of streets.entries()) {
    for (const [key, { houseNumber, lat, lng }] of indexByHouseNumber(addresses)) {
      const label = formatLabel(formatAddress(names[0], houseNumber), town);
      yield { street_id: streetId, number_key: key, house_number: houseNumber, label, lat, lng };
    }
  }
}

function* generateRoadRows(roads, { findTown }) {
  for (const { names, roadClass, points } of roads) {
    const [name = null] = names;
    const lats = points.map((point) => point.lat);
    const lngs = points.map((point) => point.lng);
    yield {
      name,
      label: name && formatLabel(name, findTown(points[Math.floor(points.length / 2)])),
      road_class: roadClass,
      polyline: encodePolyline(points),
      bounds: `(${Math.min(...lngs)},${Math.min(...lats)}),(${Math.max(...lngs)},${Math.max(...lats)})`,
    };
  }
}

function createLotRows(lots, { findStreet }) {
  return lots.map(({ hasFee, outline, ...lot }) => ({
    ...lot,
    has_fee: hasFee,
    outline: encodePolyline(outline),
    street: findStreet(lot),
  }));
}

/** Writes the result of `readExtract` to the emptied map tables, and returns the counts. */
export async function insertExtract(db, extract) {
  const surroundings = indexSurroundings(extract);
  const formatAddress = createAddressFormatter(extract.roads);
  const streets = assembleStreets(extract, surroundings.findTown);
  const placesByName = groupBy(extract.places, (place) => place.names[0]);
  // Streets come first, so a street's index is its feature id.
  const featureRows = [
    ...streets.map((street) => createStreetRow(street, surroundings)),
    ...extract.places.map((place) =>
      createPlaceRow(place, placesByName.get(place.names[0]).length, surroundings, formatAddress),
    ),
  ].map((row, id) => ({ id, ...row }));

  await insertMapRows(db, 'map_features', featureRows);
  await insertMapRows(db, 'search_terms', generateTermRows(featureRows));
  await insertMapRows(db, 'roads', generateRoadRows(extract.roads, surroundings));
  return {
    streetCount: streets.length,
    placeCount: extract.places.length,
    addressCount: await insertMapRows(db, 'addresses', generateAddressRows(streets, formatAddress)),
    lotCount: await insertMapRows(db, 'public_lots', createLotRows(extract.lots, surroundings)),
  };
}
