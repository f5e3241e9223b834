import { StateMessage } from '../../components/feedback/StateMessage.js';
import { Card } from '../../components/layout/Card.js';
import { CardListScreen } from '../../components/layout/CardListScreen.js';
import { VoucherCode } from '../../components/wallet/VoucherCode.js';
import { useVouchersQuery } from '../../hooks/wallet/useVouchers.js';

export function VoucherCodesScreen() {
  const vouchersQuery = useVouchersQuery();
  return (
    <CardListScreen
      query={vouchersQuery}
      renderCard={(voucher) => (
        <Card>
          <VoucherCode voucher={voucher} />
        </Card>
      )}
      emptyState={
        <StateMessage
          icon="ticket-outline"
          title="No codes yet"
          message="Redeem a voucher in your wallet to get one."
        />
      }
    />
  );
}
