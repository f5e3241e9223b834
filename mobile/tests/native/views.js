import { Dimensions, View } from 'react-native';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: WINDOW, screen: WINDOW });

// There is no layout engine, and sheets and lists show nothing until they are measured.
View.prototype.componentDidMount = function reportLayout() {
  this.props.onLayout?.({
    nativeEvent: { layout: { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height } },
  });
};

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native-maps/src/specs/NativeComponentMapView', () => {
  const { NativeMapView, mapCommands } = require('./NativeMapView.js');
  return { __esModule: true, default: NativeMapView, Commands: mapCommands };
});

jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  findNodeHandle: () => 1,
  dispatchCommand() {},
}));
