import { useController } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import { colors, FONT_SCALE_LIMIT, radii, sizes, spacing } from '../../theme.js';
import { Field } from './Field.js';

export function TextField({ label, hint, error, ...inputProps }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        {...inputProps}
        aria-label={label}
        maxFontSizeMultiplier={FONT_SCALE_LIMIT}
        placeholderTextColor={colors.secondary}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
    </Field>
  );
}

/** A `TextField` bound to the field `name` of a react-hook-form `control`. */
export function FormTextField({ control, name, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.input,
    paddingHorizontal: 18,
    borderRadius: radii.control,
    backgroundColor: colors.input,
    color: colors.title,
    fontSize: 16,
  },
  multiline: {
    minHeight: 2 * sizes.input,
    paddingTop: spacing.medium,
    paddingBottom: spacing.medium,
    textAlignVertical: 'top',
  },
});
