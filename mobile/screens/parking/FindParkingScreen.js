import { MINUTE_MS } from '@curbloop/domain/time.js';
import { StyleSheet, View } from 'react-native';
import { ChipStrip } from '../../components/controls/ChipStrip.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { Hairline } from '../../components/layout/Rows.js';
import { SearchPill } from '../../components/search/SearchPill.js';
import { usePosition } from '../../context/PositionContext.js';
import { useConfig } from '../../hooks/useConfig.js';
import { spacing } from '../../theme.js';
import { DEFAULT_DURATION_MINUTES } from '../../utils/bookings/stay.js';
import { formatDuration } from '../../utils/format.js';
import { getDestinationTitle } from '../../utils/search/labels.js';
import { OptionList } from './OptionList.js';

const PRESET_STAY_MINUTES = [60, 120, 180, 240, 480, 1440];

function listStayOptions(selectedMinutes) {
  return [...new Set([...PRESET_STAY_MINUTES, selectedMinutes])]
    .sort((first, second) => first - second)
    .map((minutes) => ({ value: minutes, label: formatDuration(minutes * MINUTE_MS) }));
}

export function FindParkingScreen({ navigation, route }) {
  const { destination, durationMinutes = DEFAULT_DURATION_MINUTES } = route.params ?? {};
  const { mapCenter } = useConfig();
  const { fix } = usePosition();

  function openSearch() {
    const biasPosition = destination ?? fix ?? mapCenter;
    navigation.navigate('AddressSearch', { returnTo: 'FindParking', biasPosition });
  }

  return (
    <View style={styles.screen}>
      <SearchPill
        value={getDestinationTitle(destination)}
        placeholder={fix ? 'Near me' : 'Choose a destination'}
        onPress={openSearch}
        onClear={() => navigation.setParams({ destination: undefined })}
        style={styles.searchPill}
      />
      <ChipStrip
        title="Stay"
        label="Length of stay"
        options={listStayOptions(durationMinutes)}
        value={durationMinutes}
        onChange={(minutes) => navigation.setParams({ durationMinutes: minutes })}
        style={styles.stayStrip}
      />
      <Hairline />
      {destination || fix ? (
        <OptionList search={{ destination, durationMinutes }} fix={fix} onSearch={openSearch} />
      ) : (
        <StateMessage
          icon="location-outline"
          title="Where are you going?"
          message="We don't have your location, so search for a place to park near."
          actionLabel="Search"
          onAction={openSearch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  searchPill: { marginHorizontal: spacing.gutter, marginTop: spacing.medium },
  stayStrip: { marginVertical: spacing.tiny },
});
