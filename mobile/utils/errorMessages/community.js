import { MAX_PARKING_INFO_PER_DAY } from '@curbloop/domain/community/parkingInfo.js';
import { formatCount } from '../format.js';

export const communityErrorMessages = {
  parking_info_hidden: 'This was flagged and is hidden from the map, so it cannot be edited.',
  parking_info_limit_reached: `You can add Parking Info ${MAX_PARKING_INFO_PER_DAY} times a day. Come back tomorrow to add more.`,
  partner_inactive: 'This voucher is no longer offered. You kept your points.',
  voucher_cost_changed: ({ pointsCost }) =>
    `This voucher now costs ${formatCount(pointsCost, 'point')}. You kept your points.`,
  voucher_sold_out: 'Someone just took the last code. You kept your points.',
};
