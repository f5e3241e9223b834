import { checkoutSchema } from '@curbloop/domain/rentals/payments.js';
import { idParamsSchema } from '@curbloop/domain/schemas.js';
import express from 'express';
import { startCheckout } from '../../services/payments/checkout.js';
import { handleWebhook } from '../../services/payments/webhooks.js';
import { getReturnUrl, RETURN_PAGE, RETURN_PATH } from './returnPage.js';

export const checkoutRoutes = [
  {
    method: 'post',
    path: '/bookings/:id/checkout',
    summary: "Get a hosted payment page for the booking's pending charge",
    access: 'user',
    isLongRunning: true,
    params: idParamsSchema,
    response: checkoutSchema,
    handle(context, { user, params, request }) {
      return startCheckout(context, user, params.id, getReturnUrl(context, request));
    },
  },
  {
    method: 'get',
    path: RETURN_PATH,
    summary: "Send the browser from the processor's pages back to the app",
    access: 'public',
    handle: () => RETURN_PAGE,
    sendResult: (response, html) => response.type('html').send(html),
  },
  {
    method: 'post',
    path: '/payments/webhook',
    summary: "Receive the processor's signed events",
    access: 'public',
    skipsRateLimit: true,
    status: 204,
    // The signature covers the exact bytes of the body.
    parseBody: express.raw({ type: () => true, limit: '100kb' }),
    handle(context, { request }) {
      const rawBody = request.body ?? Buffer.alloc(0);
      return handleWebhook(context, { rawBody, headers: request.headers });
    },
  },
];
