import { useState } from 'react';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { PinPicker } from '../../components/map/PinPicker.js';
import { useSavePosition } from '../../hooks/notifications/useNotificationSettings.js';
import { useConfig } from '../../hooks/useConfig.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { AddressSearchField } from '../search/AddressSearchField.js';

export function AlertAreaScreen({ navigation, route }) {
  const { mapCenter } = useConfig();
  const isOnline = useIsOnline();
  const { mutate: savePosition, isPending, error } = useSavePosition();
  const [position, setPosition] = useState(route.params.savedPosition ?? mapCenter);
  const [searchText, setSearchText] = useState('');

  function selectAddress({ label, lat, lng }) {
    setSearchText(label);
    setPosition({ lat, lng });
  }

  function pinPosition() {
    savePosition({ ...position, isPinned: true }, { onSuccess: () => navigation.goBack() });
  }

  const footer = (
    <>
      {isOnline ? <ErrorNotice error={error} /> : <OfflineNotice action="pin a place" />}
      <Button
        label="Pin this place"
        disabled={!isOnline}
        isLoading={isPending}
        onPress={pinPosition}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <AppText>Hear about spots near one place, such as home or work, wherever you are.</AppText>
      <AddressSearchField
        label="Address or place"
        placeholder="Search"
        value={searchText}
        biasPosition={position}
        onChangeText={setSearchText}
        onSelect={selectAddress}
      />
      <PinPicker value={position} caption="Drag the map to adjust" onChange={setPosition} />
    </ScrollScreen>
  );
}
