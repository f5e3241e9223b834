import { IconButton } from '../../components/controls/IconButton.js';
import { AlertAreaScreen } from '../../screens/notifications/AlertAreaScreen.js';
import { InboxScreen } from '../../screens/notifications/InboxScreen.js';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen.js';

export const notificationScreens = [
  {
    name: 'Inbox',
    component: InboxScreen,
    options: ({ navigation }) => ({
      title: 'Inbox',
      headerRight: ({ tintColor }) => (
        <IconButton
          icon="options-outline"
          label="Notification settings"
          color={tintColor}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      ),
    }),
  },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    options: { title: 'Notifications' },
  },
  { name: 'AlertArea', component: AlertAreaScreen, options: { title: 'Pin a place' } },
];
