import { File } from 'expo-file-system';
import { BackHandler } from 'react-native';
import MapView, { Circle, Marker, Polygon, Polyline } from 'react-native-maps';
import PagerView from 'react-native-pager-view';
import { deviceLocation } from './deviceLocation.js';
import { localNotifications } from './localNotifications.js';
import { NativeDateTimePicker } from './NativeDateTimePicker.js';
import { clearPhotoCache } from './photoCache.js';
import { secureTokenStore } from './secureTokenStore.js';
import { createSocketPushGateway } from './socketPushGateway.js';

/** Every production adapter but the crash reporter, which throws on import without Firebase. */
export const deviceAdapters = {
  tokenStore: secureTokenStore,
  location: deviceLocation,
  localNotifications,
  createPushGateway: createSocketPushGateway,
  createPhotoFile: async (uri) => new File(uri),
  clearPhotoCache,
  backHandler: BackHandler,
  maps: { MapView, Marker, Polygon, Polyline, Circle },
  PagerView,
  DateTimePicker: NativeDateTimePicker,
};
