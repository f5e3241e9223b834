import { MAX_BLOCKED_DATES } from '@curbloop/domain/rentals/availability.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { MonthCalendar } from '../../components/hosting/MonthCalendar.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { useToast } from '../../context/ToastContext.js';
import {
  useEditableListingQuery,
  useSaveBlockedDates,
} from '../../hooks/hosting/useHostListings.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { formatCount } from '../../utils/format.js';
import { addDays } from '../../utils/hosting/calendar.js';

function BlockedDatesForm({ listing }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const saving = useSaveBlockedDates(listing.id);
  const today = listing.localDate;
  const [dates, setDates] = useState(listing.blockedDates);
  const isChanged = dates.join() !== listing.blockedDates.join();
  const comingDates = dates.filter((date) => date >= today);
  useDiscardGuard(isChanged && !saving.isSuccess);

  // As an effect, this leaves the screen after the discard guard is off.
  useEffect(() => {
    if (!saving.isSuccess) return;
    showToast('Blocked dates saved.');
    navigation.goBack();
  }, [saving.isSuccess, showToast, navigation]);

  function toggleDate(date) {
    setDates(
      dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date].sort(),
    );
  }

  const footer = (
    <>
      {isOnline ? <ErrorNotice error={saving.error} /> : <OfflineNotice action="save" />}
      <Button
        label="Save dates"
        disabled={!isOnline || !isChanged}
        isLoading={saving.isPending}
        onPress={() => saving.mutate(dates)}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <View>
        <AppText variant="strong" numberOfLines={1}>
          {listing.title}
        </AppText>
        <AppText variant="secondary">
          Tap the days when nobody can book. Bookings you already have stay in place.
        </AppText>
      </View>
      <MonthCalendar
        firstDate={today}
        lastDate={addDays(today, MAX_BLOCKED_DATES - 1)}
        selectedDates={comingDates}
        onToggle={toggleDate}
      />
      <AppText variant="secondary" isCentered aria-live="polite">
        {comingDates.length > 0
          ? `${formatCount(comingDates.length, 'day')} blocked`
          : 'No days blocked'}
      </AppText>
    </ScrollScreen>
  );
}

export function BlockedDatesScreen({ route }) {
  const query = useEditableListingQuery(route.params.listingId);
  return <QueryView query={query}>{(listing) => <BlockedDatesForm listing={listing} />}</QueryView>;
}
