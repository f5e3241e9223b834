import assert from 'node:assert/strict';
import { requireSuccess } from '@curbloop/dev/apiClient.js';
import { formatCoordinates } from '@curbloop/domain/map/geometry.js';
import fc from 'fast-check';
import { describe, it } from 'vitest';
import { createSearchFixture, TOWN_CENTERS } from '../support/searchFixture.js';
import { createTestUser, startTestServer } from '../support/testServer.js';

await createSearchFixture(await startTestServer());
const user = await createTestUser();

function sendSearch(query, biasPosition = TOWN_CENTERS.Springfield) {
  return user.get(
    `/geocode?${new URLSearchParams({ query, biasPosition: formatCoordinates(biasPosition) })}`,
  );
}

async function listResults(query, biasPosition) {
  return (await requireSuccess(sendSearch(query, biasPosition))).items;
}

// The fixture has mostly English names, so every label starts with its house number.
const QUERIES_BY_LABEL = {
  '12 North Charles Street, Springfield': [
    '12 North Charles Street',
    '  12 NORTH charles street ',
    '12 N. Charles St.',
    'N Charles St 12',
    '12 Charles St N',
    '12 N Chrales St',
    '12 Nroth Charles Street',
    '12 N Charles Stret',
    '12 N Char',
    '12 N Charles St, Springfield, MD 21201, USA',
    '12 N Charles St Apt 14',
  ],
  '12 South Charles Street, Springfield': ['12 S Charles St'],
  '6 5th Avenue, Springfield': ['6 5th Ave', '6 Fifth Avenue', '6 5ht Ave', '5th Ave 6'],
  '5 6th Avenue, Springfield': ['5 6th Ave'],
  '12 1/2 East North Avenue, Springfield': [
    '12 1/2 E North Ave',
    '12½ East North Avenue',
    '12 1/2 E Nroth Ave',
  ],
  "3 O'Donnell Street, Springfield": ['3 odonnell st', '3 O’Donnell Street'],
  '3 Saint Paul Street, Springfield': ['3 St Paul St'],
  'Lake View Road, Springfield': ['Lake View Road'],
  'Cedar Point Road, Springfield': ['Cedar Pt Rd'],
  'Jan Dalston, Main Street, Springfield': ['Jan D'],
  'Union Plaza, Shelbyville': ['Union Plaza'],
  '12A Biltstraat, Utrecht': [
    'Biltstraat 12a',
    'Biltstr. 12 A',
    'Bilt Straat 12-a',
    'biltstr12a',
    '3572 AB 12a',
  ],
  '12-BS Biltstraat, Utrecht': ['Biltstraat 12 bis'],
  '12 Biltstraat, Utrecht': ['Biltstraat 12 3572 AB Utrecht', 'Viltstraat 12'],
  '12/3 Müllerstraße, Wien': [
    'Mullerstrasse 12/3',
    'Müllerstrßae 12/3',
    'Muellerstr. 12-3',
    'MÜLLERSTRASSE 12 / 3',
  ],
  "12 bis Rue de l'Église, Lyon": ['12bis rue de l eglise', '12-bis, r. Eglise'],
  '12 Calle de Alcalá, Madrid': ['C/ Alcala, 12', 'Calle Alcalá nº 12, 3º B'],
  '12 Świętokrzyska, Łódź': ['ul. Swietokrzyska 12 Lodz', 'Świętokrzyska 12 90-001 Łódź'],
  '12 Nørrebrogade, København': ['Norrebrogade 12', 'Noerrebrog. 12'],
  '12 Sveavägen, Stockholm': ['Sveav. 12 111 57 Stockholm'],
  '12 Λεωφόρος Συγγρού, Αθήνα': ['ΛΕΩΦ. ΣΥΓΓΡΟΥ 12', 'Syngrou Avenue 12'],
  '12к2 улица Ленина, Пермь': [
    'ул. Ленина, д. 12 к2',
    'Ленина улица 12к2',
    'Леинна 12к2',
    'Lenina 12k2',
  ],
  '5 улица Щорса, Пермь': ['Порса 5'],
  '12 中山北路, 上海市': ['上海市中山北路12号'],
  '12 钟山北路, 上海市': ['钟山北路12'],
  '12 테헤란로, 서울': ['서울 테헤란로12'],
  '1 Hauptstraße, Dorf T': ['Hauptstr. 1 Dorf T'],
  'Café Olé, Saint Paul Street, Springfield': ['cafe ole', 'Cafe O', 'Ole St Paul St'],
  'H&A, Main Street, Springfield': ['H&A'],
  'Café Olé, 5th Avenue, Springfield': ['Cafe Ole 5th Ave'],
};

describe('GET /geocode', () => {
  for (const [expectedLabel, queries] of Object.entries(QUERIES_BY_LABEL)) {
    for (const query of queries) {
      it(`finds "${query}"`, async () => {
        const [result] = await listResults(query);

        assert.equal(result.label, expectedLabel);
      });
    }
  }

  it('prefers the town at the map position', async () => {
    const [result] = await listResults('1 Main St', TOWN_CENTERS.Shelbyville);

    assert.equal(result.label, '1 Main Street, Shelbyville');
  });

  it('prefers a typed town to the map position', async () => {
    const [result] = await listResults('1 Main St Shelbyville', TOWN_CENTERS.Springfield);

    assert.equal(result.label, '1 Main Street, Shelbyville');
  });

  it('prefers the town that has the house number', async () => {
    const [result] = await listResults('77 Main St', TOWN_CENTERS.Springfield);

    assert.equal(result.label, '77 Main Street, Shelbyville');
  });

  for (const houseNumber of ['999', '12z', '12 z', '12-7', '7-12']) {
    it(`gives the street for the unknown house number ${houseNumber}`, async () => {
      const [{ label, isHouseNumberMissing }] = await listResults(`Biltstraat ${houseNumber}`);

      assert.deepEqual(
        { label, isHouseNumberMissing },
        { label: 'Biltstraat, Utrecht', isHouseNumberMissing: true },
      );
    });
  }

  it('does not report a postcode as an unknown house number', async () => {
    const [result] = await listResults('N Charles St 21201');

    assert.equal(result.isHouseNumberMissing, false);
  });

  it("does not report another street's postcode as an unknown house number", async () => {
    const [result] = await listResults('Saint Paul St 21201');

    assert.equal(result.isHouseNumberMissing, false);
  });

  it('completes a half-typed name to a chain before a single shop', async () => {
    const [result] = await listResults('Har');

    assert.equal(result.label, 'Harbour Market, Main Street, Springfield');
  });

  it('lists other names before it repeats one', async () => {
    const [, secondResult] = await listResults('Cafe');

    assert.match(secondResult.label, /^Café Rembrandt/);
  });

  it('does not correct the number in a street name', async () => {
    assert.deepEqual(await listResults('7th Avenue'), []);
  });

  for (const query of [
    '',
    '   ',
    '%_*?!',
    '🚗',
    'Zzyzx Street',
    '5 Zzyzx Zigzag',
    '5 Zzyzx Ave',
    '1 Zzyzx Road, Main',
  ]) {
    it(`returns an empty list for "${query}"`, async () => {
      assert.deepEqual(await listResults(query), []);
    });
  }

  it('returns 400 for a query of 201 characters', async () => {
    assert.equal((await sendSearch('a'.repeat(201))).status, 400);
  });

  it('never fails on arbitrary text', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
        async (query) => (await sendSearch(query)).status < 500,
      ),
    );
  });
});
