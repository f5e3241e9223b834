import './StateMessage.css';

/** An empty or error state. `children` is the one thing to do next. */
export function StateMessage({ Icon, title, message, children }) {
  return (
    <div className="state-message">
      <span className="state-message-icon">
        <Icon aria-hidden size={28} />
      </span>
      <strong>{title}</strong>
      <p className="secondary-text">{message}</p>
      {children}
    </div>
  );
}
