import { Image } from 'expo-image';
import { useHttpClient } from '../../context/ApiContext.js';

const FADE_DURATION_MS = 150;

/** A photo from the server. The full size shows its thumbnail while it loads. Takes expo-image's props. */
export function Photo({ photoId, isThumbnail = false, contentFit = 'cover', ...imageProps }) {
  const fullUrl = `${useHttpClient().apiUrl}/media/${photoId}`;
  const thumbnailUrl = `${fullUrl}?size=thumbnail`;
  return (
    <Image
      alt=""
      source={{ uri: isThumbnail ? thumbnailUrl : fullUrl }}
      placeholder={isThumbnail ? undefined : { uri: thumbnailUrl }}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      recyclingKey={photoId}
      transition={FADE_DURATION_MS}
      {...imageProps}
    />
  );
}
