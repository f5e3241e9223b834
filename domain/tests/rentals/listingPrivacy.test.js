import assert from 'node:assert/strict';
import fc from 'fast-check';
import { describe, it } from 'vitest';
import { decodeCellBbox, encodeCell } from '../../map/cells.js';
import { calculateDistanceMeters } from '../../map/geometry.js';
import { extractStreetName, findHouseNumber } from '../../rentals/listingAddress.js';
import { chooseApproximatePosition } from '../../rentals/listingPosition.js';

describe('extractStreetName', () => {
  const cases = [
    ['742 Evergreen Terrace', 'Evergreen Terrace'],
    ['742 Evergreen Terrace, Springfield, OR 97403', 'Evergreen Terrace'],
    ['221B Baker Street', 'Baker Street'],
    ['221 B Baker Street', 'Baker Street'],
    ['12-14 Elm St Apt 3', 'Elm St'],
    ['12 Elm St Unit B', 'Elm St'],
    ['12½ Elm St', 'Elm St'],
    ['12 1/2 Elm St', 'Elm St'],
    ['#12 Elm St', 'Elm St'],
    ['No. 12, Elm St', 'Elm St'],
    ['Flat 4, 12 Elm St', 'Elm St'],
    ['4/12 Elm St', 'Elm St'],
    ['１２\u00a0Elm St', 'Elm St'],
    ['12\nElm St', 'Elm St'],
    ['Twenty-One Elm St', 'Elm St'],
    ['Rose Cottage, 12 Elm St', 'Elm St'],
    ['Rose Cottage 12 Elm St', 'Elm St'],
    ['350 5th Avenue', '5th Avenue'],
    ['125 West 42nd Street', 'West 42nd Street'],
    ['Oudegracht 12bis, 3511 AB Utrecht', 'Oudegracht'],
    ['Hauptstr.5', 'Hauptstr.'],
    ['12 bis, rue de Rivoli', 'rue de Rivoli'],
    ['Rose Cottage, Elm St', ''],
    ['12', ''],
  ];
  for (const [address, expected] of cases) {
    it(`gives "${expected}" for ${JSON.stringify(address)}`, () => {
      assert.equal(extractStreetName(address), expected);
    });
  }
});

describe('findHouseNumber', () => {
  const disclosures = [
    ['Driveway at 12 Elm St', '12 Elm St', '12'],
    ['Driveway at No. 12', '12 Elm St', '12'],
    ['House 12B, by the park', '12B Elm St', '12b'],
    ['Oudegracht 12', 'Oudegracht 12, Utrecht', '12'],
    ['Garage at １２ Elm', 'Flat 4, 12 Elm St', '12'],
    ['350 5th Ave garage', '350 5th Avenue', '350'],
  ];
  for (const [text, address, expected] of disclosures) {
    it(`finds ${expected} in "${text}"`, () => {
      assert.equal(findHouseNumber(text, address), expected);
    });
  }

  const harmlessTexts = [
    ['2 hour limit', '2 Elm St'],
    ['Level 2, for 2 days at most', '2 Elm St'],
    ['Just off Route 66', '12 Route 66'],
    ['Leave by 12:30', '12 Elm St'],
    ['120 steps from the arena', '12 Elm St'],
    ['Just off 5th Avenue', '350 5th Avenue'],
    ['Open 24/7', '24 Elm St'],
    ['Open 24/7', '7 Elm St'],
  ];
  for (const [text, address] of harmlessTexts) {
    it(`finds none in "${text}" for ${address}`, () => {
      assert.equal(findHouseNumber(text, address), undefined);
    });
  }
});

describe('chooseApproximatePosition', () => {
  const cell = decodeCellBbox(encodeCell({ lat: 39.96, lng: -83 }, 7));
  const cornerPin = { lat: cell.south + 0.00001, lng: cell.west + 0.00001 };

  it('stays within 130 m of the pin anywhere on Earth', () => {
    const pins = fc.record({
      lat: fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6),
      lng: fc.integer({ min: -180e6, max: 180e6 }).map((microdegrees) => microdegrees / 1e6),
    });

    fc.assert(
      fc.property(
        pins,
        (pin) => calculateDistanceMeters(chooseApproximatePosition(pin, []), pin) <= 130,
      ),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('does not average to the pin', () => {
    const positions = Array.from({ length: 500 }, () => chooseApproximatePosition(cornerPin, []));

    const average = {
      lat: positions.reduce((sum, { lat }) => sum + lat, 0) / positions.length,
      lng: positions.reduce((sum, { lng }) => sum + lng, 0) / positions.length,
    };
    assert.ok(calculateDistanceMeters(average, cornerPin) > 70);
  });

  it('keeps the published cell when a pin moves just across its boundary', () => {
    const publishedPosition = chooseApproximatePosition(cornerPin, []);
    const movedPin = { ...cornerPin, lng: cell.west - 0.00001 };

    const position = chooseApproximatePosition(movedPin, [publishedPosition]);

    assert.equal(encodeCell(position, 7), encodeCell(publishedPosition, 7));
  });
});
