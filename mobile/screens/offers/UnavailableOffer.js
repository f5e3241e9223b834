import { useNavigation } from '@react-navigation/native';
import { StateMessage } from '../../components/feedback/StateMessage.js';

export function UnavailableOffer({ status, hasAction = true }) {
  const navigation = useNavigation();
  const isTaken = status === 'accepted' || status === 'completed';

  return (
    <StateMessage
      icon="swap-horizontal-outline"
      title={isTaken ? 'This spot is already taken' : 'This offer has ended'}
      message={
        isTaken
          ? 'Another driver accepted first. You kept your points.'
          : 'There may be other spots close by.'
      }
      actionLabel={hasAction ? 'Find another spot' : undefined}
      onAction={() => navigation.navigate('FindParking', {}, { pop: true, merge: true })}
    />
  );
}
