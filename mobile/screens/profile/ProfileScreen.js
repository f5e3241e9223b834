import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText.js';
import { Icon } from '../../components/content/Icon.js';
import { ListRow } from '../../components/content/ListRow.js';
import { Touchable } from '../../components/controls/Touchable.js';
import { ErrorNotice } from '../../components/feedback/Notice.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { RowCard } from '../../components/layout/Card.js';
import { Section } from '../../components/layout/Section.js';
import { useTabInsets } from '../../components/layout/useTabInsets.js';
import { Avatar } from '../../components/profile/Avatar.js';
import { BadgeGrid } from '../../components/profile/BadgeGrid.js';
import { LevelCard } from '../../components/profile/LevelCard.js';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.js';
import { useBadgesQuery, useRatingQuery } from '../../hooks/profile/useReputation.js';
import { useConfig } from '../../hooks/useConfig.js';
import { sizes, spacing } from '../../theme.js';
import { formatCount, formatDate, formatNumber } from '../../utils/format.js';
import { ProfileLinks } from './ProfileLinks.js';

const FEATURED_BADGE_COUNT = 3;

/** The newest unlocked badges, leaving room for the locked one that is closest to its target. */
function selectFeaturedBadges(badges) {
  const unlockedBadges = badges
    .filter((badge) => badge.unlockedAt)
    .sort((first, second) => Date.parse(second.unlockedAt) - Date.parse(first.unlockedAt));
  const lockedBadges = badges
    .filter((badge) => !badge.unlockedAt)
    .sort((first, second) => first.target - first.progress - (second.target - second.progress));
  const unlockedCount = FEATURED_BADGE_COUNT - Math.min(1, lockedBadges.length);
  return [...unlockedBadges.slice(0, unlockedCount), ...lockedBadges].slice(
    0,
    FEATURED_BADGE_COUNT,
  );
}

function createRatingStatistic({ average, count }) {
  if (average === null) return { label: 'Rating', value: 'New' };
  return { label: formatCount(count, 'rating'), value: formatNumber(average), icon: 'star' };
}

export function ProfileScreen({ navigation }) {
  const tabInsets = useTabInsets();
  const { switchOffersEnabled } = useConfig();
  const { displayName, level, xp, isSuspended, createdAt } = useCurrentUser();
  const { data: rating } = useRatingQuery();
  const badgesQuery = useBadgesQuery();
  const unlockedBadges = badgesQuery.data?.filter((badge) => badge.unlockedAt);

  const statistics = [
    { label: 'Total XP', value: formatNumber(xp) },
    unlockedBadges && { label: 'Badges', value: formatNumber(unlockedBadges.length) },
    switchOffersEnabled && rating && createRatingStatistic(rating),
  ].filter(Boolean);

  return (
    <ScrollView contentContainerStyle={[styles.content, tabInsets]}>
      <View style={styles.identity}>
        <Avatar isOwn name={displayName} size={96} />
        <Touchable
          label={`Edit name, ${displayName}`}
          onPress={() => navigation.navigate('NameEditor')}
          style={styles.nameButton}
        >
          <AppText variant="title" isCentered style={styles.name}>
            {displayName}
          </AppText>
          <Icon name="create-outline" size={20} />
        </Touchable>
        <AppText variant="caption" style={styles.joinDate}>
          Joined {formatDate(createdAt)}
        </AppText>
      </View>
      {isSuspended && <ErrorNotice error={{ code: 'account_suspended' }} />}
      <LevelCard level={level} xp={xp} statistics={statistics} />
      <Section title="Badges">
        <RowCard>
          <View style={!badgesQuery.data && styles.badgesStatus}>
            <QueryView query={badgesQuery}>
              {(badges) => <BadgeGrid badges={selectFeaturedBadges(badges)} />}
            </QueryView>
          </View>
          <ListRow
            icon="ribbon-outline"
            title="All badges"
            onPress={() => navigation.navigate('Badges')}
          />
        </RowCard>
      </Section>
      <ProfileLinks />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.large, paddingHorizontal: spacing.gutter },
  identity: { alignItems: 'center', paddingTop: spacing.small },
  nameButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.medium,
  },
  badgesStatus: { paddingVertical: spacing.medium },
  name: { flexShrink: 1 },
  joinDate: { marginTop: -spacing.small },
});
