import { useState } from 'react';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { Notice } from '../../components/feedback/Notice.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { PinPicker } from '../../components/map/PinPicker.js';
import { usePosition } from '../../context/PositionContext.js';
import { useRecentSearches } from '../../hooks/search/useRecentSearches.js';
import { useConfig } from '../../hooks/useConfig.js';

export function SaveCarForm({ suggestedPosition, isReplacing, onSave }) {
  const { mapCenter } = useConfig();
  const { fix } = usePosition();
  const { recentSearches } = useRecentSearches();
  // The pin does not follow later fixes, which would move the map under the user's finger.
  const [chosenPosition, setChosenPosition] = useState(suggestedPosition ?? fix);
  if (!chosenPosition && fix) setChosenPosition(fix);
  const position = chosenPosition ?? recentSearches[0] ?? mapCenter;

  return (
    <ScrollScreen
      footer={<Button label="I parked here" icon="car-outline" onPress={() => onSave(position)} />}
    >
      <AppText role="heading" variant="title">
        Remember where you parked
      </AppText>
      <AppText variant="secondary">
        Get a walking route back and a reminder to move your car. The spot is saved on this phone
        only.
      </AppText>
      {isReplacing && <Notice message="This replaces your saved spot." />}
      {!chosenPosition && (
        <Notice tone="warning" message="We don't have your location, so check the pin first." />
      )}
      <PinPicker value={position} caption="Drag the map to your car" onChange={setChosenPosition} />
    </ScrollScreen>
  );
}
