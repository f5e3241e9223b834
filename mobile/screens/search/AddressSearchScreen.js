import { MAX_QUERY_LENGTH } from '@curbloop/domain/mapData/geocoding.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button.js';
import { TextField } from '../../components/controls/TextField.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { Rows } from '../../components/layout/Rows.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { Section } from '../../components/layout/Section.js';
import { AddressRow } from '../../components/search/AddressRow.js';
import { isSearchable } from '../../hooks/search/useAddressSearch.js';
import { useRecentSearches } from '../../hooks/search/useRecentSearches.js';
import { AddressSuggestions } from './AddressSuggestions.js';

function RecentSearches({ onSelect }) {
  const { recentSearches, clearRecentSearches } = useRecentSearches();
  if (recentSearches.length === 0) {
    // The wrapper keeps the message under the field, where the keyboard does not cover it.
    return (
      <View>
        <StateMessage
          icon="search-outline"
          title="No recent searches"
          message="Places you choose are listed here."
        />
      </View>
    );
  }

  return (
    <Section title="Recent">
      <Rows>
        {recentSearches.map((result) => (
          <AddressRow key={result.label} icon="time-outline" result={result} onSelect={onSelect} />
        ))}
      </Rows>
      <Button label="Clear recent searches" variant="text" onPress={clearRecentSearches} />
    </Section>
  );
}

/** Hands the chosen result, as `destination`, to `returnTo`: `Map` or `FindParking`. */
export function AddressSearchScreen({ navigation, route }) {
  const { returnTo, biasPosition } = route.params;
  const { addRecentSearch } = useRecentSearches();
  const [text, setText] = useState('');

  function selectResult({ label, lat, lng }) {
    const destination = { label, lat, lng };
    addRecentSearch(destination);
    if (returnTo === 'Map') navigation.popTo('Tabs', { screen: 'Map', params: { destination } });
    else navigation.popTo(returnTo, { destination }, { merge: true });
  }

  return (
    <ScrollScreen>
      <TextField
        label="Where are you going?"
        placeholder="Address, street or place"
        autoFocus
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {isSearchable(text) ? (
        <AddressSuggestions text={text} biasPosition={biasPosition} onSelect={selectResult} />
      ) : (
        <RecentSearches onSelect={selectResult} />
      )}
    </ScrollScreen>
  );
}
