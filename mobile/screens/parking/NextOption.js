import { isDirectOption, isUsableOption } from '@curbloop/domain/parking/options.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { ButtonPair } from '../../components/controls/ButtonPair.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { Spinner } from '../../components/feedback/Spinner.js';
import { OptionSummary } from '../../components/parking/OptionSummary.js';
import { usePosition } from '../../context/PositionContext.js';
import { useParkingOptionsQuery } from '../../hooks/parking/useParkingOptions.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { spacing } from '../../theme.js';
import { formatDuration } from '../../utils/format.js';
import { isExpired } from '../../utils/map/liveLayers.js';
import { describeOption } from '../../utils/parking/optionLabels.js';
import { getOptionRoute } from '../../utils/parking/optionRoute.js';

function MissingOption({ query }) {
  if (query.isPaused) return <OfflineNotice action="find another spot" />;
  if (query.error) return <ErrorNotice error={query.error} />;
  if (query.isFetching) return <Spinner label="Finding another spot" />;
  return <AppText variant="secondary">No other parking is known nearby.</AppText>;
}

/**
 * The best option after `lostOption`, from where the driver is now. One that needs no form comes
 * first. Without a `trip`, as after a tap on a pin, the search is around the lost option.
 */
export function NextOption({ lostOption: { id, lat, lng }, trip }) {
  const navigation = useNavigation();
  const { fix } = usePosition();
  const nowMs = useServerTime(10 * SECOND_MS);
  const search = trip?.search ?? { destination: { lat, lng } };
  const skippedIds = [...(trip?.skippedIds ?? []), id];
  const query = useParkingOptionsQuery(search, fix);
  const remainingOptions = (query.data?.options ?? []).filter(
    (option) => !skippedIds.includes(option.id) && !isExpired(option, nowMs),
  );
  const nextOption = remainingOptions.find(isDirectOption) ?? remainingOptions.find(isUsableOption);
  const listButton = {
    label: 'All options',
    variant: 'secondary',
    onPress: () => navigation.popTo('FindParking', search),
  };

  if (!nextOption) {
    return (
      <>
        <MissingOption query={query} />
        <Button {...listButton} />
      </>
    );
  }

  const { actionLabel, title } = describeOption(nextOption, nowMs);
  const { name, params } = getOptionRoute(nextOption, { search, skippedIds });
  const nextButton = {
    label: `${actionLabel} · ${formatDuration(nextOption.driveSeconds * SECOND_MS)}`,
    accessibilityLabel: `Next option: ${title}`,
    onPress: () => navigation.replace(name, params),
  };
  return (
    <View style={styles.panel}>
      <OptionSummary option={nextOption} isNext nowMs={nowMs} />
      <ButtonPair first={listButton} second={nextButton} />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.medium } });
