import { BookingScreen } from '../../screens/bookings/BookingScreen.js';
import { DisputeScreen } from '../../screens/bookings/DisputeScreen.js';
import { PayScreen } from '../../screens/bookings/PayScreen.js';
import { RentalScreen } from '../../screens/rentals/RentalScreen.js';
import { RentalSearchScreen } from '../../screens/rentals/RentalSearchScreen.js';

export const bookingScreens = [
  { name: 'RentalSearch', component: RentalSearchScreen, options: { title: 'Find a driveway' } },
  { name: 'Rental', component: RentalScreen, options: { title: 'Driveway' } },
  { name: 'Pay', component: PayScreen, options: { title: 'Pay' } },
  { name: 'Booking', component: BookingScreen, options: { title: 'Your booking' } },
  { name: 'Dispute', component: DisputeScreen, options: { title: "Can't park here" } },
];
