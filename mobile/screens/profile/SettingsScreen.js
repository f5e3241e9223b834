import { Linking } from 'react-native';
import { ListRow } from '../../components/content/ListRow.js';
import { RowCard } from '../../components/layout/Card.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { Section } from '../../components/layout/Section.js';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.js';
import { useConfig } from '../../hooks/useConfig.js';

export function SettingsScreen({ navigation: { navigate } }) {
  const { switchOffersEnabled } = useConfig();
  const { displayName } = useCurrentUser();
  return (
    <ScrollScreen>
      <Section title="Alerts and privacy">
        <RowCard>
          <ListRow
            icon="notifications-outline"
            title="Notification settings"
            onPress={() => navigate('NotificationSettings')}
          />
          {switchOffersEnabled && (
            <ListRow
              icon="ban-outline"
              title="Blocked users"
              onPress={() => navigate('BlockedUsers')}
            />
          )}
          <ListRow
            icon="phone-portrait-outline"
            title="Phone permissions"
            subtitle="Location, camera and notifications"
            onPress={() => Linking.openSettings()}
          />
        </RowCard>
      </Section>
      <Section title="Account">
        <RowCard>
          <ListRow
            icon="person-outline"
            title="Your name"
            subtitle={displayName}
            onPress={() => navigate('NameEditor')}
          />
          <ListRow
            icon="trash-outline"
            title="Delete account"
            isDestructive
            onPress={() => navigate('DeleteAccount')}
          />
        </RowCard>
      </Section>
    </ScrollScreen>
  );
}
