export function ActiveOfferBanner() {
  return null;
}
