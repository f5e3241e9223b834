import { PAYMENT_RETURN_URL } from '@curbloop/domain/rentals/payments.js';

export const RETURN_PATH = '/payments/return';

// Processors return only to an HTTPS address. The link is for a browser that opens an app's scheme
// only after a tap.
export const RETURN_PAGE = `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="refresh" content="0; url=${PAYMENT_RETURN_URL}">
  <title>Back to Curbloop</title>
  <style>
    body { margin: 20vh 20px; color: #333; font: 16px system-ui, sans-serif; text-align: center; }
    h1 { color: #2f276a; }
    a { display: inline-block; padding: 15px 28px; border-radius: 25px; background: #512da8;
      color: #fff; font-weight: 600; text-decoration: none; }
  </style>
  <main>
    <h1>Back to Curbloop</h1>
    <p>You can close this page. The app shows the result.</p>
    <a href="${PAYMENT_RETURN_URL}">Open Curbloop</a>
  </main>
</html>`;

export function getReturnUrl(context, request) {
  return `${context.getPublicUrl(request)}${RETURN_PATH}`;
}
