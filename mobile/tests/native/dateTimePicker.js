import { device } from './device.js';

// Android's dialog stays open until `pickDateTime` answers it.
const mockDialogModule = {
  open: () => new Promise((resolve) => device.events.once('pickerResult', resolve)),
};

jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  () => mockDialogModule,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  () => mockDialogModule,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => mockDialogModule,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => mockDialogModule,
);
