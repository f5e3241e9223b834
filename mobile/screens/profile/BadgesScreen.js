import { AppText } from '../../components/content/AppText.js';
import { ProgressBar } from '../../components/content/ProgressBar.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { BadgeGrid } from '../../components/profile/BadgeGrid.js';
import { useBadgesQuery } from '../../hooks/profile/useReputation.js';

function BadgeCollection({ badges }) {
  const unlockedCount = badges.filter((badge) => badge.unlockedAt).length;
  return (
    <ScrollScreen>
      <AppText variant="title">
        {unlockedCount} of {badges.length} unlocked
      </AppText>
      <ProgressBar label="Badges unlocked" value={unlockedCount} max={badges.length} />
      <AppText variant="secondary">Tap a badge to see how to earn it.</AppText>
      <BadgeGrid badges={badges} />
    </ScrollScreen>
  );
}

export function BadgesScreen() {
  const badgesQuery = useBadgesQuery();
  return (
    <QueryView query={badgesQuery}>{(badges) => <BadgeCollection badges={badges} />}</QueryView>
  );
}
