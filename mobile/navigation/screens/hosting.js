import { PhotoViewerScreen } from '../../screens/photos/PhotoViewerScreen.js';

export const hostingScreens = [
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    // The back gesture would compete with the swipe to the previous photo.
    options: { title: 'Photos', headerShown: false, animation: 'fade', gestureEnabled: false },
  },
];
