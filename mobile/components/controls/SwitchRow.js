import { Switch } from 'react-native';
import { colors } from '../../theme.js';
import { ListRow } from '../content/ListRow.js';

export function SwitchRow({ icon, title, subtitle, value, disabled, onChange }) {
  const control = (
    <Switch
      // Switch does not translate aria-label for the native view.
      accessibilityLabel={title}
      value={value}
      disabled={disabled}
      onValueChange={onChange}
      thumbColor={colors.card}
      trackColor={{ true: colors.primary, false: colors.primaryDisabled }}
    />
  );
  return <ListRow icon={icon} title={title} subtitle={subtitle} trailing={control} />;
}
