import { PARKING_INFO_CATEGORY_LABELS } from '@curbloop/domain/community/parkingInfo.js';
import { POINTS_AWARDS } from '@curbloop/domain/points.js';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText.js';
import { Tag } from '../../components/content/Tag.js';
import { Touchable } from '../../components/controls/Touchable.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { Card } from '../../components/layout/Card.js';
import { CardListScreen } from '../../components/layout/CardListScreen.js';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail.js';
import { useOwnParkingInfoQuery } from '../../hooks/parkingInfo/useParkingInfo.js';
import { spacing } from '../../theme.js';
import { CATEGORY_ICONS } from '../../utils/community/parkingInfoCategories.js';
import { formatDate } from '../../utils/format.js';

function ParkingInfoCard({ item: { category, text, photoIds, createdAt, hidden }, onPress }) {
  const categoryLabel = PARKING_INFO_CATEGORY_LABELS[category];
  return (
    <Touchable label={`${categoryLabel}${hidden ? ', hidden' : ''}: ${text}`} onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.text}>
          <View style={styles.tags}>
            <Tag icon={CATEGORY_ICONS[category]} label={categoryLabel} />
            {hidden && <Tag tone="error" icon="flag-outline" label="Off the map" />}
          </View>
          <AppText numberOfLines={3}>{text}</AppText>
          <AppText variant="caption">Added {formatDate(createdAt)}</AppText>
        </View>
        {photoIds.length > 0 && <PhotoThumbnail photoId={photoIds[0]} />}
      </Card>
    </Touchable>
  );
}

export function OwnParkingInfoScreen({ navigation: { navigate } }) {
  const itemsQuery = useOwnParkingInfoQuery();
  return (
    <CardListScreen
      query={itemsQuery}
      renderCard={(item) => (
        <ParkingInfoCard
          item={item}
          onPress={() => navigate('ParkingInfoEditor', { itemId: item.id })}
        />
      )}
      emptyState={
        <StateMessage
          icon="information-circle-outline"
          title="Share what locals know"
          message={`Pin a sign, an entrance, a curb rule or a hidden lot, and earn ${POINTS_AWARDS.parking_info} points.`}
          actionLabel="Share Parking Info"
          onAction={() => navigate('ParkingInfoEditor')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  text: { flex: 1, gap: spacing.small },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny },
});
