import {
  earningsSchema,
  onboardingSchema,
  payoutAccountSchema,
} from '@curbloop/domain/rentals/payments.js';
import { serializePayoutAccount } from '../../serializers/bookings/payments.js';
import { getEarnings } from '../../services/payments/earnings.js';
import { startOnboarding, syncPayoutAccount } from '../../services/payments/payoutAccounts.js';
import { getReturnUrl } from './returnPage.js';

export const payoutRoutes = [
  {
    method: 'get',
    path: '/host/earnings',
    summary: "Get the host's pending, held and paid earnings",
    access: 'user',
    response: earningsSchema,
    handle: (context, { user }) => getEarnings(context, user),
  },
  {
    method: 'get',
    path: '/host/payout-account',
    summary: 'Ask the processor whether the host can receive transfers',
    access: 'user',
    response: payoutAccountSchema,
    async handle(context, { user }) {
      return serializePayoutAccount(await syncPayoutAccount(context, user.id));
    },
  },
  {
    method: 'post',
    path: '/host/payout-account/onboarding',
    summary: "Get a single-use link to the processor's payout setup",
    access: 'user',
    // A suspended host is still owed what they have earned.
    allowsSuspended: true,
    isLongRunning: true,
    response: onboardingSchema,
    handle(context, { user, request }) {
      return startOnboarding(context, user, getReturnUrl(context, request));
    },
  },
];
