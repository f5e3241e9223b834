import { formatDistance } from '../../utils/format.js';
import { splitAddressLabel } from '../../utils/search/labels.js';
import { AppText } from '../content/AppText.js';
import { ListRow } from '../content/ListRow.js';

const TYPE_ICONS = {
  address: 'location-outline',
  street: 'trail-sign-outline',
  place: 'business-outline',
};

/** @param {object} props.result A `geocodeResultSchema` value, which `onSelect` receives. */
export function AddressRow({ result, icon = TYPE_ICONS[result.type], distanceMeters, onSelect }) {
  const { title, subtitle } = splitAddressLabel(result.label);
  const remark = result.isHouseNumberMissing && 'House number not found';
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={[subtitle, remark].filter(Boolean).join('\n')}
      trailing={
        distanceMeters != null && (
          <AppText variant="secondary">{formatDistance(distanceMeters)}</AppText>
        )
      }
      onPress={() => onSelect(result)}
    />
  );
}
