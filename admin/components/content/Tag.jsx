import './Tag.css';

export function Tag({ label, tone = 'neutral' }) {
  return <span className={`tag tone-${tone}`}>{label}</span>;
}
