import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ListRow } from '../../components/content/ListRow.js';
import { OfflineNotice } from '../../components/feedback/Notice.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { RowCard } from '../../components/layout/Card.js';
import { PartnerCard } from '../../components/wallet/PartnerCard.js';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { usePartnersQuery, useVouchersQuery } from '../../hooks/wallet/useVouchers.js';
import { RedeemSheet } from './RedeemSheet.js';

function PartnerList({ partners, spendablePoints, onSelect }) {
  const isOnline = useIsOnline();
  if (partners.length === 0) {
    return (
      <StateMessage
        icon="ticket-outline"
        title="No vouchers right now"
        message="Vouchers for partner car parks will appear here. Your points do not expire."
      />
    );
  }
  return (
    <>
      {!isOnline && <OfflineNotice action="redeem" />}
      {partners.map((partner) => (
        <PartnerCard
          key={partner.id}
          partner={partner}
          spendablePoints={spendablePoints}
          disabled={!isOnline}
          onRedeem={() => onSelect(partner)}
        />
      ))}
    </>
  );
}

export function VoucherCatalog() {
  const navigation = useNavigation();
  const { spendablePoints } = useCurrentUser();
  const partnersQuery = usePartnersQuery();
  const { data: vouchers = [] } = useVouchersQuery();
  const [selectedPartner, setSelectedPartner] = useState(null);
  // The sheet shows the latest cost, and stays open to explain if the partner has left the list.
  const sheetPartner =
    partnersQuery.data?.find((partner) => partner.id === selectedPartner?.id) ?? selectedPartner;

  return (
    <>
      {vouchers.length > 0 && (
        <RowCard>
          <ListRow
            icon="ticket-outline"
            title="My codes"
            onPress={() => navigation.navigate('VoucherCodes')}
          />
        </RowCard>
      )}
      <QueryView query={partnersQuery}>
        {(partners) => (
          <PartnerList
            partners={partners}
            spendablePoints={spendablePoints}
            onSelect={setSelectedPartner}
          />
        )}
      </QueryView>
      {sheetPartner && (
        <RedeemSheet
          partner={sheetPartner}
          spendablePoints={spendablePoints}
          onClose={() => setSelectedPartner(null)}
        />
      )}
    </>
  );
}
