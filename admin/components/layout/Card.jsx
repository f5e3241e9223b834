import './Card.css';

export function Card({ title, subtitle, actions, children }) {
  return (
    <section className="card">
      {title && (
        <div className="card-header">
          <div className="card-heading">
            <h2>{title}</h2>
            {subtitle && <p className="secondary-text">{subtitle}</p>}
          </div>
          {actions && <div className="row">{actions}</div>}
        </div>
      )}
      {children}
    </section>
  );
}
