import { ListRow } from '../../components/content/ListRow.js';
import { Rows } from '../../components/layout/Rows.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';

export function SettingsScreen({ navigation: { navigate } }) {
  return (
    <ScrollScreen>
      <Rows>
        <ListRow
          icon="notifications-outline"
          title="Notification settings"
          onPress={() => navigate('NotificationSettings')}
        />
        <ListRow
          icon="ban-outline"
          title="Blocked users"
          onPress={() => navigate('BlockedUsers')}
        />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          isDestructive
          onPress={() => navigate('DeleteAccount')}
        />
      </Rows>
    </ScrollScreen>
  );
}
