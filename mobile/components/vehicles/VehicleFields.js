import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import { FormTextField, TextField } from '../controls/TextField.js';

function PlateField({ control }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'plateLast3' });
  return (
    <TextField
      ref={ref}
      label="Plate ends in"
      placeholder="Optional"
      hint="Last 3 characters"
      error={fieldState.error && 'Use only the last 3 letters or digits.'}
      autoCapitalize="characters"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

/** @param {object} props.form The result of `useVehicleForm`. */
export function VehicleFields({ form: { control, setFocus } }) {
  function getInputProps(nextFieldName) {
    return {
      control,
      autoCapitalize: 'words',
      autoCorrect: false,
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextFieldName),
    };
  }

  return (
    <View style={styles.grid}>
      <View style={styles.cell}>
        <FormTextField
          {...getInputProps('model')}
          name="make"
          label="Make"
          placeholder="e.g. Toyota"
        />
      </View>
      <View style={styles.cell}>
        <FormTextField
          {...getInputProps('colour')}
          name="model"
          label="Model"
          placeholder="e.g. Corolla"
        />
      </View>
      <View style={styles.cell}>
        <FormTextField
          {...getInputProps('plateLast3')}
          name="colour"
          label="Colour"
          placeholder="e.g. Blue"
        />
      </View>
      <View style={styles.cell}>
        <PlateField control={control} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  cell: { flexBasis: '40%', flexGrow: 1 },
});
