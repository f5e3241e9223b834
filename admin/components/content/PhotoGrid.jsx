import './PhotoGrid.css';

/** Each photo is uncropped, so that nothing escapes review, and opens at full size in a new tab. */
export function PhotoGrid({ photoIds, label }) {
  if (photoIds.length === 0) return null;
  return (
    <div className="photo-grid">
      {photoIds.map((photoId, index) => (
        <a key={photoId} href={`/media/${photoId}`} target="_blank" rel="noreferrer">
          <img src={`/media/${photoId}`} alt={`${label} ${index + 1} of ${photoIds.length}`} />
        </a>
      ))}
    </div>
  );
}
