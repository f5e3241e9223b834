import { IconButton } from '../../components/controls/IconButton.js';
import { OwnParkingInfoScreen } from '../../screens/parkingInfo/OwnParkingInfoScreen.js';
import { ParkingInfoEditorScreen } from '../../screens/parkingInfo/ParkingInfoEditorScreen.js';
import { BadgesScreen } from '../../screens/profile/BadgesScreen.js';
import { CreditsScreen } from '../../screens/profile/CreditsScreen.js';
import { NameEditorScreen } from '../../screens/profile/NameEditorScreen.js';
import { SettingsScreen } from '../../screens/profile/SettingsScreen.js';
import { VoucherCodesScreen } from '../../screens/wallet/VoucherCodesScreen.js';

export const communityScreens = [
  { name: 'Badges', component: BadgesScreen, options: { title: 'Badges' } },
  { name: 'Credits', component: CreditsScreen, options: { title: 'Credits' } },
  { name: 'NameEditor', component: NameEditorScreen, options: { title: 'Your name' } },
  {
    name: 'OwnParkingInfo',
    component: OwnParkingInfoScreen,
    options: ({ navigation }) => ({
      title: 'My Parking Info',
      headerRight: ({ tintColor }) => (
        <IconButton
          icon="add-outline"
          label="New Parking Info"
          color={tintColor}
          onPress={() => navigation.navigate('ParkingInfoEditor')}
        />
      ),
    }),
  },
  {
    name: 'ParkingInfoEditor',
    component: ParkingInfoEditorScreen,
    options: ({ route }) => ({
      title: route.params?.itemId ? 'Edit Parking Info' : 'New Parking Info',
    }),
  },
  { name: 'Settings', component: SettingsScreen, options: { title: 'Settings' } },
  { name: 'VoucherCodes', component: VoucherCodesScreen, options: { title: 'My codes' } },
];
