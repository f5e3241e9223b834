import { POINTS_AWARDS } from '@curbloop/domain/points.js';
import { ListRow } from '../content/ListRow.js';
import { RowCard } from '../layout/Card.js';
import { Section } from '../layout/Section.js';

export function HostingBenefits() {
  return (
    <Section title="How hosting works">
      <RowCard>
        <ListRow
          icon="options-outline"
          title="You set the price and hours"
          subtitle="Pause or block dates whenever you need the space."
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="We verify your listing"
          subtitle={`You earn ${POINTS_AWARDS.listing_verified} points when it goes live.`}
        />
        <ListRow
          icon="card-outline"
          title="Drivers pay before they park"
          subtitle="You see who is coming and in which car."
        />
      </RowCard>
    </Section>
  );
}
