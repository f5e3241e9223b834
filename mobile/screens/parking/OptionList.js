import { isDirectOption, isFreeOption } from '@curbloop/domain/parking/options.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { MapDataCredit } from '../../components/map/MapDataCredit.js';
import { OptionCard } from '../../components/parking/OptionCard.js';
import { OptionsMap } from '../../components/parking/OptionsMap.js';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen.js';
import { useParkingOptionsQuery } from '../../hooks/parking/useParkingOptions.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { isExpired } from '../../utils/map/liveLayers.js';
import { describeOption } from '../../utils/parking/optionLabels.js';
import { getOptionRoute } from '../../utils/parking/optionRoute.js';

function BestOptionButton({ option, nowMs, onChoose }) {
  return (
    <>
      <Button
        label={isFreeOption(option) ? 'Go to best free spot' : 'Go to best car park'}
        icon="navigate-outline"
        onPress={() => onChoose(option)}
      />
      <AppText variant="caption" isCentered numberOfLines={1}>
        {describeOption(option, nowMs).title}
      </AppText>
    </>
  );
}

export function OptionList({ search, fix, onSearch }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isShortScreen = useIsShortScreen();
  const nowMs = useServerTime(10 * SECOND_MS);
  const query = useParkingOptionsQuery(search, fix);
  if (!query.data) return <QueryView query={query} />;

  const { destination } = query.data;
  const options = query.data.options.filter((option) => !isExpired(option, nowMs));
  if (options.length === 0) {
    return (
      <StateMessage
        icon="search-outline"
        title="No parking found nearby"
        message="Nothing is known within a 15-minute walk. New reports will show up here."
        actionLabel="Search elsewhere"
        onAction={onSearch}
      />
    );
  }

  function chooseOption(option) {
    const { name, params } = getOptionRoute(option, { search: { ...search, destination } });
    navigation.navigate(name, params);
  }

  const bestOption = options.find(isFreeOption) ?? options.find(isDirectOption);
  return (
    <ScrollScreen
      footer={
        bestOption && <BestOptionButton option={bestOption} nowMs={nowMs} onChoose={chooseOption} />
      }
    >
      {isOnline ? <ErrorNotice error={query.error} /> : <OfflineNotice action="update this list" />}
      {!isShortScreen && <OptionsMap destination={destination} options={options} />}
      {options.map((option, index) => (
        <OptionCard
          key={option.id}
          option={option}
          rank={index + 1}
          nowMs={nowMs}
          hasDriveTime={Boolean(fix)}
          onChoose={chooseOption}
        />
      ))}
      <Button
        label="Reserve a driveway"
        icon="calendar-outline"
        variant="text"
        onPress={() => navigation.navigate('RentalSearch', { position: destination })}
      />
      <MapDataCredit />
    </ScrollScreen>
  );
}
