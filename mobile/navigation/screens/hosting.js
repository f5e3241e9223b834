import { BlockedDatesScreen } from '../../screens/hosting/BlockedDatesScreen.js';
import { HostDashboardScreen } from '../../screens/hosting/HostDashboardScreen.js';
import { ListingEditorScreen } from '../../screens/listingEditor/ListingEditorScreen.js';
import { PhotoViewerScreen } from '../../screens/photos/PhotoViewerScreen.js';

export const hostingScreens = [
  { name: 'HostDashboard', component: HostDashboardScreen, options: { title: 'Host dashboard' } },
  {
    name: 'ListingEditor',
    component: ListingEditorScreen,
    options: ({ route }) => ({ title: route.params?.listingId ? 'Edit listing' : 'List my spot' }),
  },
  { name: 'BlockedDates', component: BlockedDatesScreen, options: { title: 'Block dates' } },
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    // The back gesture would compete with the swipe to the previous photo.
    options: { title: 'Photos', headerShown: false, animation: 'fade', gestureEnabled: false },
  },
];
