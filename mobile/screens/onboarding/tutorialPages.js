import { POINTS_AWARDS } from '@curbloop/domain/points.js';
import { SAFETY_NOTICE } from '../../utils/safetyNotice.js';

const REPORTS_PAGE = {
  scene: 'reports',
  title: 'Reports',
  message: `See an empty spot? Report it and earn ${POINTS_AWARDS.report} points. Everyone's reports turn the map green, yellow or red.`,
};

const OFFERS_PAGE = {
  scene: 'offers',
  title: 'Switch Offers',
  message:
    'Leaving? Let a nearby driver pull in as you pull out, and earn points. Spend them when you need a spot yourself.',
};

const RENTALS_PAGE = {
  scene: 'rentals',
  title: 'Rentals',
  message:
    'Book a verified driveway for now or for later, or list your own and earn while it stands empty.',
};

export function listTutorialPages({ switchOffersEnabled }) {
  return [REPORTS_PAGE, switchOffersEnabled && OFFERS_PAGE, RENTALS_PAGE, SAFETY_NOTICE].filter(
    Boolean,
  );
}
