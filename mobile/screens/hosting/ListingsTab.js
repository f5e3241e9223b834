import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/controls/Button.js';
import { OfflineNotice } from '../../components/feedback/Notice.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { useHostListingsQuery } from '../../hooks/hosting/useHostListings.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ListingCard } from './ListingCard.js';
import { PayoutCard } from './PayoutCard.js';

export function ListingsTab() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useHostListingsQuery();

  function openEditor() {
    navigation.navigate('ListingEditor');
  }

  function renderListings(listings) {
    if (listings.length === 0) {
      return (
        <StateMessage
          icon="home-outline"
          title="Earn from your empty spot"
          message="List a driveway or parking space. You choose the price and the hours."
          actionLabel="List my spot"
          onAction={openEditor}
        />
      );
    }
    return (
      <ScrollScreen>
        {!isOnline && <OfflineNotice action="change your listings" />}
        {listings.map((listing) => (
          <ListingCard key={listing.id} listing={listing} />
        ))}
        <PayoutCard isHiddenWhenReady />
        <Button label="List another spot" icon="add-outline" onPress={openEditor} />
      </ScrollScreen>
    );
  }

  return <QueryView query={query}>{renderListings}</QueryView>;
}
