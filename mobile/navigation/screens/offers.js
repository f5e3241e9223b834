import { CreateOfferScreen } from '../../screens/offers/CreateOfferScreen.js';
import { OfferScreen } from '../../screens/offers/OfferScreen.js';
import { VehicleEditorScreen } from '../../screens/vehicles/VehicleEditorScreen.js';
import { VehiclesScreen } from '../../screens/vehicles/VehiclesScreen.js';

export const offerScreens = [
  { name: 'CreateOffer', component: CreateOfferScreen, options: { title: "I'm leaving" } },
  { name: 'Offer', component: OfferScreen, options: { title: 'Switch Offer' } },
  { name: 'Vehicles', component: VehiclesScreen, options: { title: 'My vehicles' } },
  {
    name: 'VehicleEditor',
    component: VehicleEditorScreen,
    options: ({ route }) => ({ title: route.params?.vehicle ? 'Edit vehicle' : 'Add a vehicle' }),
  },
];
