import { useNavigation } from '@react-navigation/native';
import { StateMessage } from '../../components/feedback/StateMessage.js';

export function UnavailableRental() {
  const navigation = useNavigation();
  return (
    <StateMessage
      icon="home-outline"
      title="This driveway isn't available"
      message="It has been paused or taken off the map."
      actionLabel="Find another driveway"
      onAction={() => navigation.popTo('RentalSearch')}
    />
  );
}
