import { createOsmWriter } from '@curbloop/dev/server/demoTown/osmWriter.js';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { importMap } from '../../services/mapData/import/importMap.js';
import { addStreet, writeMapFile } from './mapFiles.js';

const FIRST_TOWN_CENTER = { lat: 40, lng: -83 };
const TOWN_SPACING_METERS = 6000;
const STREET_SPACING_METERS = 100;

// More towns with one street name than a search reads for one term.
const VILLAGES = Object.fromEntries(
  [...'ABCDEFGHIJKLMNOPQRST'].map((letter) => [
    `Dorf ${letter}`,
    [{ name: 'Hauptstraße', houseNumbers: ['1'] }],
  ]),
);

const STREETS_BY_TOWN = {
  Springfield: [
    { name: 'South Charles Street', houseNumbers: ['12'] },
    { name: 'North Charles Street', houseNumbers: ['12', '14'], postcode: '21201' },
    { name: '5th Avenue', houseNumbers: ['5', '6'] },
    { name: '6th Avenue', houseNumbers: ['5', '6'] },
    { name: 'East North Avenue', houseNumbers: ['12', '12 1/2'] },
    { name: "O'Donnell Street", houseNumbers: ['1;3'] },
    { name: 'Saint Paul Street', houseNumbers: ['3'] },
    { name: 'Main Street', houseNumbers: ['1'] },
    { name: 'Union Place' },
    { name: 'Lakeview Road' },
    { name: 'Lake View Road' },
    { name: 'Cedar Road' },
    { name: 'Cedar Point Road' },
  ],
  Shelbyville: [{ name: 'Main Street', houseNumbers: ['1', '77'] }, { name: 'Union Plaza' }],
  Utrecht: [{ name: 'Biltstraat', houseNumbers: ['7', '12', '12A', '12-BS'], postcode: '3572AB' }],
  Wien: [{ name: 'Müllerstraße', houseNumbers: ['3', '12', '123', '12/3'] }],
  Lyon: [{ name: "Rue de l'Église", houseNumbers: ['12', '12 bis'] }],
  Madrid: [{ name: 'Calle de Alcalá', houseNumbers: ['3', '12'] }],
  Łódź: [{ name: 'Świętokrzyska', houseNumbers: ['12', '90'] }],
  København: [{ name: 'Nørrebrogade', houseNumbers: ['12'] }],
  Stockholm: [{ name: 'Sveavägen', houseNumbers: ['12', '57'], postcode: '111 57' }],
  Αθήνα: [
    { name: 'Λεωφόρος Συγγρού', houseNumbers: ['12'], tags: { 'name:en': 'Syngrou Avenue' } },
  ],
  Пермь: [
    { name: 'улица Ленина', houseNumbers: ['12', '12к2'] },
    { name: 'улица Щорса', houseNumbers: ['5'] },
  ],
  // These two names are pronounced alike.
  上海市: [
    { name: '中山北路', houseNumbers: ['12'] },
    { name: '钟山北路', houseNumbers: ['12'] },
  ],
  서울: [{ name: '테헤란로', houseNumbers: ['12'] }],
  ...VILLAGES,
};

const SHOP_NAMES = [
  'H&A',
  ...Array(3).fill('Harbour Market'),
  'Harp',
  'Café Rembrandt',
  'Jan Oak',
  'Jan Dalston',
];

export const TOWN_CENTERS = Object.fromEntries(
  Object.keys(STREETS_BY_TOWN).map((town, index) => [
    town,
    offsetPosition(FIRST_TOWN_CENTER, index * TOWN_SPACING_METERS, 90),
  ]),
);

/** Imports a row of small towns with streets in many languages. */
export async function createSearchFixture({ context }) {
  const writer = createOsmWriter();
  for (const [city, streets] of Object.entries(STREETS_BY_TOWN)) {
    streets.forEach((street, index) =>
      addStreet(writer, offsetPosition(TOWN_CENTERS[city], index * STREET_SPACING_METERS, 0), {
        ...street,
        city,
      }),
    );
  }
  for (const street of ['Saint Paul Street', '5th Avenue']) {
    writer.addNode(FIRST_TOWN_CENTER, { amenity: 'cafe', name: 'Café Olé', 'addr:street': street });
  }
  for (const name of SHOP_NAMES) {
    writer.addNode(FIRST_TOWN_CENTER, { shop: 'convenience', name, 'addr:street': 'Main Street' });
  }
  await importMap(context, await writeMapFile(writer.encodeBlocks()));
}
