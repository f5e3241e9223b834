// The town is drawn on a grid whose columns (west to east) and rows (south to north) run from -10
// to 10. `layout.js` bends the grid. Market Street crosses Main Street at the centre.

export const TOWN_NAME = 'Demo Town';
export const GRID_RADIUS = 10;

const PRIMARY = { highway: 'primary', maxspeed: '50' };
const SECONDARY = { highway: 'secondary', maxspeed: '40' };
const TERTIARY = { highway: 'tertiary', maxspeed: '40' };
const LOCAL = { highway: 'residential', maxspeed: '30' };
const ONE_WAY = { ...LOCAL, oneway: 'yes' };
const FOOTPATH = { highway: 'footway' };

/** `corners` are `column,row` pairs. Each leg runs along a row, a column or a diagonal. */
function defineStreet(name, tags, corners) {
  return {
    tags: { ...tags, name },
    corners: corners.split(' ').map((corner) => corner.split(',').map(Number)),
  };
}

export const STREETS = [
  defineStreet('North Parkway', PRIMARY, '-10,0 -10,10 10,10 10,0'),
  defineStreet('South Parkway', PRIMARY, '-10,0 -10,-10 10,-10 10,0'),
  defineStreet('Station Boulevard', SECONDARY, '2,-2 10,-10'),
  defineStreet('University Boulevard', SECONDARY, '-3,3 -10,10'),

  defineStreet('Hillcrest Road', LOCAL, '-6,9 3,9'),
  defineStreet('Orchard Lane', LOCAL, '-8,8 0,8'),
  defineStreet('Juniper Street', TERTIARY, '-7,7 10,7'),
  defineStreet('Willow Street', LOCAL, '-6,6 4,6'),
  defineStreet('Birch Street', LOCAL, '-5,5 8,5'),
  defineStreet('Highland Road', SECONDARY, '-10,4 10,4'),
  defineStreet('Cedar Street', LOCAL, '-8,3 4,3'),
  defineStreet('Maple Street', LOCAL, '-10,2 4,2'),
  defineStreet('Chestnut Street', ONE_WAY, '-4,1 4,1'),
  defineStreet('Parkside Drive', LOCAL, '4,1 10,1'),
  defineStreet('Chapel Lane', LOCAL, '-9,1 -4,1'),
  defineStreet('Market Street', PRIMARY, '-10,0 10,0'),
  defineStreet('Walnut Street', ONE_WAY, '4,-1 -4,-1'),
  defineStreet('Foundry Lane', LOCAL, '4,-1 9,-1'),
  defineStreet('Oak Street', LOCAL, '-9,-2 10,-2'),
  defineStreet('Elm Street', LOCAL, '-7,-3 8,-3'),
  defineStreet('Harbor Road', SECONDARY, '-10,-4 10,-4'),
  defineStreet('Canal Street', LOCAL, '-4,-5 5,-5'),
  defineStreet('Mill Street', LOCAL, '-4,-6 6,-6'),
  defineStreet('Meadow Road', TERTIARY, '-10,-7 7,-7'),
  defineStreet('Ferry Lane', LOCAL, '-7,-8 0,-8'),
  defineStreet('Riverside Drive', LOCAL, '-4,-9 6,-9'),

  defineStreet('Quarry Road', LOCAL, '-9,-4 -9,2'),
  defineStreet('Sunset Avenue', LOCAL, '-8,-7 -8,4'),
  defineStreet('Linden Avenue', TERTIARY, '-7,-10 -7,7'),
  defineStreet('Aspen Avenue', LOCAL, '-6,-4 -6,4'),
  defineStreet('Observatory Way', LOCAL, '-6,6 -6,10'),
  defineStreet('Magnolia Avenue', LOCAL, '-5,-4 -5,8'),
  defineStreet('College Avenue', SECONDARY, '-4,-10 -4,10'),
  defineStreet('Laurel Avenue', LOCAL, '-3,-8 -3,6'),
  defineStreet('Church Avenue', LOCAL, '-2,-6 -2,9'),
  defineStreet('Union Avenue', ONE_WAY, '-1,7 -1,-7'),
  defineStreet('Main Street', PRIMARY, '0,-10 0,10'),
  defineStreet('1st Avenue', ONE_WAY, '1,-7 1,7'),
  defineStreet('2nd Avenue', LOCAL, '2,-9 2,6'),
  defineStreet('3rd Avenue', LOCAL, '3,-6 3,9'),
  defineStreet('4th Avenue', SECONDARY, '4,-10 4,10'),
  defineStreet('5th Avenue', LOCAL, '5,-5 5,1'),
  defineStreet('6th Avenue', LOCAL, '6,-9 6,1'),
  defineStreet('Lakeview Avenue', TERTIARY, '7,-7 7,10'),
  defineStreet('Garden Avenue', LOCAL, '8,-4 8,7'),
  defineStreet('Poplar Avenue', LOCAL, '9,-2 9,4'),

  defineStreet('Heron Crescent', LOCAL, '5,7 5,8 6,9 7,9'),
  defineStreet('Finch Court', LOCAL, '7,6 5,6'),
  defineStreet('Wren Court', LOCAL, '0,8 2,8'),
  defineStreet('Alder Crescent', LOCAL, '-9,4 -9,5 -8,6 -7,6'),
  defineStreet('Kiln Court', LOCAL, '-9,-7 -9,-5'),
  defineStreet('Weaver Lane', LOCAL, '-5,-1 -8,-1'),
  defineStreet('Depot Crescent', LOCAL, '9,-4 9,-5 8,-6 7,-6'),
  defineStreet('Anchor Court', LOCAL, '4,-8 1,-8'),
  defineStreet('Fountain Walk', FOOTPATH, '4,1 7,4'),
  defineStreet('Rose Walk', FOOTPATH, '4,3 5,3 7,1'),
  defineStreet('Stadium Walk', FOOTPATH, '-7,-7 -4,-4'),
];

/** `block` is the column and row of the south-west corner of the block that holds the place. */
export const PLACES = [
  { block: [0, 0], tags: { name: 'Town Hall', amenity: 'townhall' } },
  { block: [-1, -1], tags: { name: 'Café Lumière', amenity: 'cafe' } },
  { block: [-2, 1], tags: { name: 'Public Library', amenity: 'library' } },
  { block: [1, -2], tags: { name: 'Central Station', railway: 'station' } },
  { block: [2, 0], tags: { name: 'Farmers Market', amenity: 'marketplace' } },
  { block: [-3, -2], tags: { name: 'Grand Theatre', amenity: 'theatre' } },
  { block: [1, 3], tags: { name: 'Museum of Art', tourism: 'museum' } },
  { block: [5, 2], tags: { name: 'Fountain Park', leisure: 'park' } },
  { block: [-6, -6], tags: { name: 'Meadow Stadium', leisure: 'stadium' } },
  { block: [-7, 4], tags: { name: 'Town University', amenity: 'university' } },
  { block: [0, 5], tags: { name: 'General Hospital', amenity: 'hospital' } },
  { block: [6, -2], tags: { name: 'Corner Grocery', shop: 'supermarket' } },
  { block: [-1, -5], tags: { name: 'Harbor Hotel', tourism: 'hotel' } },
];

export const CAR_PARKS = [
  {
    block: [1, 1],
    tags: { name: 'Town Hall Garage', parking: 'multi-storey', fee: 'yes', capacity: '320' },
  },
  { block: [1, -3], tags: { name: 'Central Station Parking', fee: 'yes', capacity: '180' } },
  { block: [-3, 1], tags: { name: 'Library Lot', access: 'yes', fee: 'no', capacity: '45' } },
  { block: [-2, -3], tags: {} },
  { block: [7, 2], tags: { name: 'Fountain Park Lot', fee: 'no', capacity: '60' } },
  { block: [-7, -5], tags: { name: 'Stadium Parking', fee: 'yes', capacity: '600' } },
  {
    block: [-1, 5],
    tags: { name: 'Hospital Visitor Garage', parking: 'multi-storey', fee: 'yes' },
  },
  { block: [-8, 3], tags: { name: 'University Lot', capacity: '120' } },
  { block: [4, -7], tags: { fee: 'no' } },
  { block: [-1, 0], tags: { name: 'Staff Parking', access: 'private' } },
  { block: [5, -2], tags: { name: 'Grocery Customer Parking', access: 'customers', fee: 'no' } },
];
