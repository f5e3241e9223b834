import { Chip } from '@curbloop/mobile/components/controls/Chip.js';
import { IconButton } from '@curbloop/mobile/components/controls/IconButton.js';
import { Card } from '@curbloop/mobile/components/layout/Card.js';
import { spacing } from '@curbloop/mobile/theme.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const STEP_METERS = 100;
const BEARINGS = { North: 0, East: 90, South: 180, West: 270 };

export function DevControls({ simulation, extraActions }) {
  const [isOpen, setIsOpen] = useState(false);
  const actions = [
    ...Object.entries(BEARINGS).map(([label, bearing]) => ({
      label,
      onPress: () => simulation.moveBy(STEP_METERS, bearing),
    })),
    { label: 'Drive the route', onPress: simulation.driveRoute },
    { label: '36 km/h', onPress: () => simulation.setSpeed(10) },
    { label: 'Stop', onPress: () => simulation.setSpeed(0) },
    { label: 'Real GPS', onPress: simulation.switchToRealGps },
    ...extraActions,
  ];

  return (
    <View style={styles.container}>
      <IconButton
        icon={isOpen ? 'close-outline' : 'construct-outline'}
        label="Dev controls"
        variant="floating"
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Card style={styles.panel}>
          {actions.map((action) => (
            <Chip key={action.label} role="button" {...action} />
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: '36%',
    left: spacing.tiny,
    right: spacing.gutter,
    flexDirection: 'row',
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  panel: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny },
});
