import { FindParkingScreen } from '../../screens/parking/FindParkingScreen.js';
import { MyCarScreen } from '../../screens/parking/MyCarScreen.js';
import { ParkingTripScreen } from '../../screens/parking/ParkingTripScreen.js';
import { AddressSearchScreen } from '../../screens/search/AddressSearchScreen.js';

export const parkingScreens = [
  {
    name: 'AddressSearch',
    component: AddressSearchScreen,
    options: { title: 'Search', animation: 'fade' },
  },
  { name: 'FindParking', component: FindParkingScreen, options: { title: 'Find parking' } },
  { name: 'ParkingTrip', component: ParkingTripScreen, options: { title: 'Directions' } },
  { name: 'MyCar', component: MyCarScreen, options: { title: 'My car' } },
];
