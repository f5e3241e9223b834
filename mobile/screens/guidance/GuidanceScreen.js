import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button.js';
import { ChipGroup } from '../../components/controls/ChipGroup.js';
import { usePosition } from '../../context/PositionContext.js';
import { GuidanceView } from './GuidanceView.js';

const MODE_OPTIONS = [
  { value: 'drive', label: 'Drive', icon: 'car-outline' },
  { value: 'walk', label: 'Walk', icon: 'walk-outline' },
];

export function GuidanceScreen({ navigation, route }) {
  const { destination, title, mode = 'drive' } = route.params;
  const { fix } = usePosition();
  const [reachedDestination, setReachedDestination] = useState(null);
  const hasArrived = reachedDestination === destination;

  function openMyCar() {
    const { lat, lng } = fix ?? destination;
    navigation.replace('MyCar', { parkedPosition: { lat, lng } });
  }

  return (
    <GuidanceView
      destination={destination}
      title={title}
      mode={mode}
      onArrive={() => setReachedDestination(destination)}
    >
      {hasArrived && mode === 'drive' && (
        <Button label="Save where I parked" icon="car-outline" onPress={openMyCar} />
      )}
      {hasArrived ? (
        <Button label="Done" variant="secondary" onPress={navigation.goBack} />
      ) : (
        <View style={styles.row}>
          <ChipGroup
            label="Travel by"
            options={MODE_OPTIONS}
            value={mode}
            onChange={(newMode) => navigation.setParams({ mode: newMode })}
          />
          <Button
            label="End"
            accessibilityLabel="End directions"
            variant="destructive"
            onPress={navigation.goBack}
          />
        </View>
      )}
    </GuidanceView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
