import { LEADERBOARD_SIZE } from '@curbloop/domain/community/leaderboard.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText.js';
import { OfflineNotice } from '../../components/feedback/Notice.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { CardCell } from '../../components/layout/CardCell.js';
import { ItemList } from '../../components/layout/ItemList.js';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen.js';
import { useTabInsets } from '../../components/layout/useTabInsets.js';
import { LeaderboardRow } from '../../components/leaderboard/LeaderboardRow.js';
import { OWN_RANK_BAR_HEIGHT, OwnRankBar } from '../../components/leaderboard/OwnRankBar.js';
import { Podium, PODIUM_SIZE } from '../../components/leaderboard/Podium.js';
import { useLeaderboardQuery } from '../../hooks/leaderboard/useLeaderboard.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { spacing, tones } from '../../theme.js';

function Ranking({ leaderboard: { items, ownEntry, xpToNextRank } }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { paddingTop, paddingBottom } = useTabInsets();
  // On a short screen the podium and the pinned rank would leave no room for a row.
  const hasPodium = !useIsShortScreen();
  const entries = items.filter((entry) => entry.xp > 0);
  const rowEntries = hasPodium ? entries.slice(PODIUM_SIZE) : entries;

  if (entries.length === 0) {
    return (
      <StateMessage
        icon="trophy-outline"
        title="First place is open"
        message="Nobody has earned XP yet. Report an empty spot to take the lead."
        actionLabel="Open the map"
        onAction={() => navigation.navigate('Map')}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <View>
        <AppText role="heading" variant="display">
          Top {LEADERBOARD_SIZE}
        </AppText>
        <AppText variant="secondary">The most helpful drivers, by XP</AppText>
      </View>
      {!isOnline && <OfflineNotice action="see the latest ranks" />}
      {hasPodium && <Podium entries={entries} />}
    </View>
  );
  return (
    <>
      <ItemList
        data={rowEntries}
        ListHeaderComponent={header}
        ListFooterComponent={<View style={styles.footer} />}
        renderItem={({ item: entry, index }) => (
          <CardCell
            isFirst={index === 0}
            isLast={index === rowEntries.length - 1}
            style={entry.isOwn && styles.ownCell}
          >
            <LeaderboardRow entry={entry} />
          </CardCell>
        )}
        contentContainerStyle={{ paddingTop, paddingBottom, paddingHorizontal: spacing.gutter }}
      />
      {ownEntry && (
        <OwnRankBar
          entry={ownEntry}
          xpToNextRank={xpToNextRank}
          style={[styles.ownRank, { bottom: paddingBottom - spacing.tiny }]}
        />
      )}
    </>
  );
}

export function LeaderboardScreen() {
  const query = useLeaderboardQuery();
  return (
    <QueryView query={query}>{(leaderboard) => <Ranking leaderboard={leaderboard} />}</QueryView>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.medium, marginBottom: spacing.large },
  footer: { height: OWN_RANK_BAR_HEIGHT + spacing.small },
  ownCell: { backgroundColor: tones.info.backgroundColor },
  ownRank: { position: 'absolute', left: spacing.medium, right: spacing.medium },
});
