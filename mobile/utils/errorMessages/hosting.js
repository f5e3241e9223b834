export const hostingErrorMessages = {
  camera_denied: 'Allow camera access in Settings, or choose a photo that you already have.',
  invalid_listing_status: "This listing's status has just changed. Check it and try again.",
  listing_has_bookings:
    "You can't move or delete a listing that has bookings. Turn off “Take new bookings”, then cancel the current ones or wait for them to end.",
  listing_limit_reached: "You've reached the limit on listings. Delete one to add another.",
  photo_limit_reached: "You've uploaded too many photos without using them. Try again tomorrow.",
  photo_missing: 'A photo is no longer on this phone. Remove it and add it again.',
  photos_expired: 'Your photos needed uploading again. Submit once they have finished.',
  upload_interrupted: "A photo didn't finish uploading. Tap Retry.",
};
