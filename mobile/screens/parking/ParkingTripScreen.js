import { createBboxAround } from '@curbloop/domain/map/geometry.js';
import { isStoppedAtSpot } from '@curbloop/domain/parking/outcomes.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { ButtonPair } from '../../components/controls/ButtonPair.js';
import { Notice } from '../../components/feedback/Notice.js';
import { OptionSummary } from '../../components/parking/OptionSummary.js';
import { usePosition } from '../../context/PositionContext.js';
import { useIsReportGone } from '../../hooks/map/useIsReportGone.js';
import { useMapEvents } from '../../hooks/map/useMapEvents.js';
import { useParkedCar } from '../../hooks/parking/useParkedCar.js';
import { usePostOutcome } from '../../hooks/parking/usePostOutcome.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { describeOption } from '../../utils/parking/optionLabels.js';
import { GuidanceView } from '../guidance/GuidanceView.js';
import { NextOption } from './NextOption.js';

const WATCH_RADIUS_METERS = 10;
const GONE_MESSAGE = 'That spot is gone.';

function ArrivalPrompt({ isReport, onParked, onTaken }) {
  return (
    <>
      <AppText role="heading" variant="title">
        Did you find a space?
      </AppText>
      <ButtonPair
        first={{
          label: isReport ? 'Already taken' : "It's full",
          variant: 'secondary',
          onPress: onTaken,
        }}
        second={{ label: 'Parked here', onPress: onParked }}
      />
    </>
  );
}

/** Guidance to a report or a car park. The param `trip` is absent after a tap on a pin. */
export function ParkingTripScreen({ navigation, route }) {
  const { option, trip } = route.params;
  const { fix } = usePosition();
  const nowMs = useServerTime(10 * SECOND_MS);
  const { saveParkedCar } = useParkedCar();
  const postOutcome = usePostOutcome();
  const [hasRouteEnded, setHasRouteEnded] = useState(false);
  const [isTaken, setIsTaken] = useState(false);
  const isReport = option.type === 'report';
  const isGone = useIsReportGone(isReport ? option : null, nowMs);
  useMapEvents(createBboxAround(option, WATCH_RADIUS_METERS));

  const { title } = describeOption(option, nowMs);
  // A car park can be much larger than the distance at which a driver counts as at a spot.
  const isAtSpot =
    fix && (isStoppedAtSpot(fix, option, hasRouteEnded) || (hasRouteEnded && !isReport));

  function handleParked() {
    if (isReport) postOutcome.mutate(option.id);
    saveParkedCar(fix);
    navigation.popToTop();
    navigation.navigate('MyCar');
  }

  function handleTaken() {
    if (isReport) postOutcome.mutate(option.id);
    setIsTaken(true);
  }

  function renderPanel() {
    if (isAtSpot && !isTaken) {
      return <ArrivalPrompt isReport={isReport} onParked={handleParked} onTaken={handleTaken} />;
    }
    if (isTaken || isGone) {
      return (
        <>
          {!isTaken && <Notice tone="error" icon="alert-circle-outline" message={GONE_MESSAGE} />}
          <NextOption lostOption={option} trip={trip} />
        </>
      );
    }
    return (
      <View style={styles.statusRow}>
        <View style={styles.status}>
          <OptionSummary option={option} nowMs={nowMs} />
        </View>
        <Button
          label="End"
          accessibilityLabel="End directions"
          variant="destructive"
          onPress={navigation.goBack}
        />
      </View>
    );
  }

  return (
    <GuidanceView
      destination={option}
      title={title}
      announcement={isGone && !isTaken ? GONE_MESSAGE : null}
      isDestinationGone={isGone || isTaken}
      onArrive={() => setHasRouteEnded(true)}
    >
      {renderPanel()}
    </GuidanceView>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: 'row', alignItems: 'center' },
  status: { flex: 1 },
});
