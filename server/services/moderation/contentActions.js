import {
  clearParkingInfoPhotos,
  updateParkingInfoVisibility,
  updateReportVisibility,
} from '../../db/moderation/content.js';
import { selectActiveOffer } from '../../db/offers/offers.js';
import { syncParkingInfoPin } from '../community/parkingInfo.js';
import { syncReportPin } from '../map/reports.js';
import { cancelActiveOffer } from '../offers/cancellation.js';
import { releasePhotos } from '../photos/photos.js';
import { applyListingSuspension } from './suspensions.js';

const VISIBILITY_WRITERS = {
  report: { updateVisibility: updateReportVisibility, syncPin: syncReportPin },
  parking_info: { updateVisibility: updateParkingInfoVisibility, syncPin: syncParkingInfoPin },
};

/** Hides or shows a report or a Parking Info item. The caller holds the lock of `lockContent`. */
export async function setContentHidden(transaction, { targetType, targetId }, isHidden) {
  const { updateVisibility, syncPin } = VISIBILITY_WRITERS[targetType];
  await syncPin(transaction, await updateVisibility(transaction.db, targetId, isHidden));
}

/** Undoes what flags did. They never hide a listing or an offer. */
export async function restoreContent(transaction, target) {
  if (target.targetType in VISIBILITY_WRITERS) await setContentHidden(transaction, target, false);
}

/** The caller has locked the item and, with `runWithPartiesLocked`, its author. */
export async function removeContent(transaction, target) {
  const { targetType, targetId, authorId } = target;
  if (targetType === 'parking_info') {
    // A photo's address needs no sign-in, so hiding its item would leave it readable.
    await clearParkingInfoPhotos(transaction.db, targetId);
    await releasePhotos(transaction, targetId);
  }
  if (targetType in VISIBILITY_WRITERS) {
    await setContentHidden(transaction, target, true);
  } else if (targetType === 'listing') {
    await applyListingSuspension(transaction, targetId, 'listing');
  } else if ((await selectActiveOffer(transaction.db, authorId))?.id === targetId) {
    await cancelActiveOffer(transaction, authorId);
  }
}
