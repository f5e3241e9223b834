import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryView } from '../../components/feedback/QueryView.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { ItemList } from '../../components/layout/ItemList.js';
import { Hairline } from '../../components/layout/Rows.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { NotificationRow } from '../../components/notifications/NotificationRow.js';
import { usePosition } from '../../context/PositionContext.js';
import { useInboxQuery, useMarkRead } from '../../hooks/notifications/useInbox.js';
import { useOpenSubject } from '../../hooks/notifications/useOpenSubject.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { spacing } from '../../theme.js';
import { getSubject } from '../../utils/notifications/alertQueue.js';
import { PermissionPrompt } from './PermissionPrompt.js';

/** Marks the inbox as read while it is on screen. Returns the ids that were unread in this visit. */
function useNewIds(notifications) {
  const { mutate: markRead } = useMarkRead();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [newIds, setNewIds] = useState([]);
  const unreadIds = notifications.filter(({ isRead }) => !isRead).map(({ id }) => id);
  const addedIds = unreadIds.filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  const [latestUnreadId] = unreadIds;
  useEffect(() => {
    if (latestUnreadId && isFocused && isOnline) markRead({});
  }, [latestUnreadId, isFocused, isOnline, markRead]);

  return newIds;
}

function InboxHeader({ error }) {
  const isOnline = useIsOnline();
  if (isOnline && !error) return <PermissionPrompt style={styles.header} />;
  return (
    <View style={styles.header}>
      {isOnline ? <ErrorNotice error={error} /> : <OfflineNotice action="see what is new" />}
    </View>
  );
}

function NotificationList({ notifications, nowMs, pagedQuery }) {
  const insets = useSafeAreaInsets();
  const { fix } = usePosition();
  const openSubject = useOpenSubject();
  const newIds = useNewIds(notifications);

  function renderRow({ item }) {
    return (
      <NotificationRow
        notification={item}
        isNew={newIds.includes(item.id)}
        distanceMeters={fix && item.position && calculateDistanceMeters(fix, item.position)}
        nowMs={nowMs}
        // An account notification is complete in itself, and has no screen to open.
        onPress={item.type === 'account' ? null : () => openSubject(getSubject(item))}
      />
    );
  }

  return (
    <ItemList
      data={notifications}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      ItemSeparatorComponent={Hairline}
      ListHeaderComponent={
        <InboxHeader error={pagedQuery.isRefetchError ? pagedQuery.error : null} />
      }
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      pagedQuery={pagedQuery}
    />
  );
}

export function InboxScreen({ navigation }) {
  const query = useInboxQuery();

  return (
    <QueryView query={query}>
      {(notifications) =>
        notifications.length > 0 ? (
          <NotificationList notifications={notifications} nowMs={query.nowMs} pagedQuery={query} />
        ) : (
          <ScrollScreen>
            <PermissionPrompt />
            <StateMessage
              icon="notifications-outline"
              title="Nothing new"
              message="Spots near you and news about your bookings appear here."
              actionLabel="Choose your alerts"
              onAction={() => navigation.navigate('NotificationSettings')}
            />
          </ScrollScreen>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: spacing.gutter, marginVertical: spacing.medium },
});
