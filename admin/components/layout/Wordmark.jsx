import './Wordmark.css';

export function Wordmark() {
  return (
    <span className="wordmark">
      <img src={`${import.meta.env.BASE_URL}logo.png`} alt="" />
      Curbloop Staff
    </span>
  );
}
