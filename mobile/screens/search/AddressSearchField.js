import { MAX_QUERY_LENGTH } from '@curbloop/domain/mapData/geocoding.js';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { TextField } from '../../components/controls/TextField.js';
import { isSearchable } from '../../hooks/search/useAddressSearch.js';
import { spacing } from '../../theme.js';
import { AddressSuggestions } from './AddressSuggestions.js';

// More rows than this would be hidden behind the keyboard.
const MAX_SUGGESTIONS = 4;

/** A `TextField` that suggests addresses. `onSelect` receives a `geocodeResultSchema` value. */
export function AddressSearchField({ value, biasPosition, onChangeText, onSelect, ...fieldProps }) {
  const [isEdited, setIsEdited] = useState(false);

  function handleChangeText(text) {
    setIsEdited(true);
    onChangeText(text);
  }

  function handleSelect(result) {
    setIsEdited(false);
    Keyboard.dismiss();
    onSelect(result);
  }

  return (
    <View style={styles.field}>
      <TextField
        autoCapitalize="words"
        autoComplete="street-address"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        {...fieldProps}
        value={value}
        onChangeText={handleChangeText}
      />
      {isEdited && isSearchable(value) && (
        <AddressSuggestions
          text={value}
          biasPosition={biasPosition}
          maxCount={MAX_SUGGESTIONS}
          onSelect={handleSelect}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.small } });
