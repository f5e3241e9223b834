import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/content/ListRow.js';
import { Button } from '../../components/controls/Button.js';
import { RowCard } from '../../components/layout/Card.js';
import { Section } from '../../components/layout/Section.js';
import { useDialog } from '../../context/DialogContext.js';
import { useSession } from '../../context/SessionContext.js';
import { SAFETY_NOTICE } from '../../utils/safetyNotice.js';

export function ProfileLinks() {
  const { navigate } = useNavigation();
  const showDialog = useDialog();
  const { signOut } = useSession();

  async function confirmSignOut() {
    const isConfirmed = await showDialog({
      title: 'Sign out of Curbloop?',
      message:
        'Your points and bookings stay in your account. Reminders and your parked car are removed from this phone.',
      confirmLabel: 'Yes, sign out',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <>
      <Section title="Parking">
        <RowCard>
          <ListRow icon="car-outline" title="Vehicles" onPress={() => navigate('Vehicles')} />
          <ListRow
            icon="home-outline"
            title="Host dashboard"
            onPress={() => navigate('HostDashboard')}
          />
          <ListRow
            icon="information-circle-outline"
            title="My Parking Info"
            onPress={() => navigate('OwnParkingInfo')}
          />
        </RowCard>
      </Section>
      <Section title="App">
        <RowCard>
          <ListRow icon="settings-outline" title="Settings" onPress={() => navigate('Settings')} />
          <ListRow
            icon={SAFETY_NOTICE.icon}
            title="Safety notice"
            onPress={() => showDialog({ ...SAFETY_NOTICE, confirmLabel: 'Got it' })}
          />
          <ListRow icon="heart-outline" title="Credits" onPress={() => navigate('Credits')} />
        </RowCard>
      </Section>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="destructive"
        onPress={confirmSignOut}
      />
    </>
  );
}
