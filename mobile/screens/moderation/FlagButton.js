import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/controls/Button.js';

export function FlagButton({ label, targetType, targetId, disabled }) {
  const navigation = useNavigation();
  return (
    <Button
      label={label}
      icon="flag-outline"
      variant="text"
      disabled={disabled}
      onPress={() => navigation.navigate('Flag', { targetType, targetId })}
    />
  );
}
