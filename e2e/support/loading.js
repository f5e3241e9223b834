/** Holds the page's requests to `urlPattern` while `capture` runs, and then lets them continue. */
export async function stallRequests(page, urlPattern, capture) {
  const stalledRoutes = [];
  let isStalled = true;
  await page.route(urlPattern, (route) =>
    isStalled ? stalledRoutes.push(route) : route.fallback(),
  );
  await capture();
  isStalled = false;
  await Promise.all(stalledRoutes.map((route) => route.fallback()));
}
