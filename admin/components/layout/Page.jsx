import './Page.css';

export function Page({ title, description, actions, children }) {
  return (
    <>
      <title>{`${title} · Curbloop Staff`}</title>
      <div className="page-header">
        <div>
          <h1>{title}</h1>
          <p className="secondary-text">{description}</p>
        </div>
        {actions}
      </div>
      {children}
    </>
  );
}
