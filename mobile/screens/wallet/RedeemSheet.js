import { AppText } from '../../components/content/AppText.js';
import { DetailRow } from '../../components/content/DetailRow.js';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { Rows } from '../../components/layout/Rows.js';
import { Sheet } from '../../components/layout/Sheet.js';
import { VoucherCode } from '../../components/wallet/VoucherCode.js';
import { VoucherTerms } from '../../components/wallet/VoucherTerms.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useRedeemVoucher } from '../../hooks/wallet/useVouchers.js';
import { formatCount } from '../../utils/format.js';

export function RedeemSheet({ partner, spendablePoints, onClose }) {
  const isOnline = useIsOnline();
  const { mutate: redeemVoucher, data: voucher, isPending, error } = useRedeemVoucher();
  const cost = formatCount(partner.pointsCost, 'point');

  if (voucher) {
    return (
      <Sheet title="Your code is ready" onClose={onClose}>
        <VoucherCode voucher={voucher} />
        <Button label="Done" onPress={onClose} />
        <AppText variant="caption" isCentered>
          It stays under My codes, even when you are offline.
        </AppText>
      </Sheet>
    );
  }

  return (
    <Sheet title="Redeem this voucher?" onClose={onClose}>
      <VoucherTerms
        description={partner.description}
        partnerName={partner.name}
        address={partner.address}
      />
      <Rows>
        <DetailRow icon="ticket-outline" label="Cost" value={cost} />
        <DetailRow
          icon="wallet-outline"
          label="You can spend"
          value={formatCount(spendablePoints, 'point')}
        />
      </Rows>
      {isOnline ? <ErrorNotice error={error} /> : <OfflineNotice action="redeem" />}
      <Button
        label={`Spend ${cost}`}
        disabled={!isOnline}
        isLoading={isPending}
        onPress={() => redeemVoucher(partner)}
      />
      <AppText variant="caption" isCentered>
        A code cannot be swapped back for points.
      </AppText>
    </Sheet>
  );
}
