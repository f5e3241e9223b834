import './DetailList.css';

/** @param {Record<string, import('react').ReactNode>} props.details Values by label. */
export function DetailList({ details }) {
  return (
    <dl className="detail-list">
      {Object.entries(details).map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
