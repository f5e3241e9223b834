import { MINUTE_MS, SECOND_MS } from '@curbloop/domain/time.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { ButtonPair } from '../../components/controls/ButtonPair.js';
import { TextField } from '../../components/controls/TextField.js';
import { OfflineNotice } from '../../components/feedback/Notice.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { MapThumbnail } from '../../components/map/MapThumbnail.js';
import { PinMarker } from '../../components/map/PinMarker.js';
import { UserMarker } from '../../components/map/UserMarker.js';
import { useDialog } from '../../context/DialogContext.js';
import { usePosition } from '../../context/PositionContext.js';
import { useWalkToCarQuery } from '../../hooks/parking/useCarSurroundings.js';
import { useParkedCar } from '../../hooks/parking/useParkedCar.js';
import { useReverseGeocodeQuery } from '../../hooks/search/useReverseGeocode.js';
import { useConfig } from '../../hooks/useConfig.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { spacing } from '../../theme.js';
import { formatAge, formatDuration } from '../../utils/format.js';
import { splitAddressLabel } from '../../utils/search/labels.js';
import { CarReminder } from './CarReminder.js';
import { NearbyParkingInfo } from './NearbyParkingInfo.js';

const MAX_CAR_NOTE_LENGTH = 140;

function CarActions({ position, walkMs, isWalkLoading }) {
  const navigation = useNavigation();
  const { switchOffersEnabled } = useConfig();
  const isOnline = useIsOnline();

  const walkButton = {
    label: 'Walk to car',
    onPress: () =>
      navigation.navigate('Guidance', { destination: position, title: 'Your car', mode: 'walk' }),
  };
  if (!switchOffersEnabled) return <Button {...walkButton} />;

  const leaveInMinutes = walkMs === undefined ? undefined : Math.round(walkMs / MINUTE_MS);
  const leaveButton = {
    label: "I'm leaving",
    variant: 'secondary',
    disabled: !isOnline || isWalkLoading,
    onPress: () => navigation.navigate('CreateOffer', { position, leaveInMinutes }),
  };
  return (
    <>
      {!isOnline && <OfflineNotice action="offer your spot" />}
      <ButtonPair first={leaveButton} second={walkButton} />
    </>
  );
}

export function ParkedCarDetails({ car }) {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const { fix } = usePosition();
  const nowMs = useServerTime(MINUTE_MS);
  const { saveNote, clearParkedCar } = useParkedCar();
  const position = { lat: car.lat, lng: car.lng };
  const { data: address } = useReverseGeocodeQuery(position);
  const { data: walk, isLoading: isWalkLoading } = useWalkToCarQuery(position, fix);
  const walkMs = walk && walk.durationSeconds * SECOND_MS;

  async function forgetCar() {
    const isConfirmed = await showDialog({
      title: 'Forget this spot?',
      message: 'Its note and reminder will be removed too.',
      confirmLabel: 'Forget',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await clearParkedCar();
  }

  return (
    <ScrollScreen
      footer={<CarActions position={position} walkMs={walkMs} isWalkLoading={isWalkLoading} />}
    >
      <MapThumbnail center={position}>
        <PinMarker kind="car" {...position} label="Your parked car" />
        {fix && <UserMarker lat={fix.lat} lng={fix.lng} />}
      </MapThumbnail>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {address ? `Near ${splitAddressLabel(address.label).title}` : 'Your parking spot'}
        </AppText>
        <AppText variant="secondary">
          Parked {formatAge(car.parkedAtMs, nowMs)}
          {walkMs > 0 && ` · ${formatDuration(walkMs)} walk`}
        </AppText>
      </View>
      <CarReminder remindAtMs={car.remindAtMs} nowMs={nowMs} />
      <TextField
        label="Note"
        placeholder="e.g. Level 2, bay 14"
        maxLength={MAX_CAR_NOTE_LENGTH}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        defaultValue={car.note}
        onChangeText={saveNote}
      />
      <NearbyParkingInfo position={position} />
      <View>
        <Button
          label="I parked somewhere else"
          variant="text"
          onPress={() => navigation.setParams({ parkedPosition: fix ?? position })}
        />
        <Button label="Forget this spot" variant="destructive" onPress={forgetCar} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.tiny } });
