import { IoAlertCircleOutline, IoCheckmarkCircleOutline } from 'react-icons/io5';
import { getErrorMessage } from '../../utils/errorMessages.js';
import './Notice.css';

/** @param {'info' | 'success' | 'warning' | 'error' | 'neutral'} props.tone */
export function Notice({ tone, role, children }) {
  const Icon = tone === 'success' ? IoCheckmarkCircleOutline : IoAlertCircleOutline;
  return (
    <div role={role} className={`notice tone-${tone}`}>
      <Icon aria-hidden size={20} />
      <p>{children}</p>
    </div>
  );
}

/** Renders nothing while `error` is null. */
export function ErrorNotice({ error }) {
  if (!error) return null;
  return (
    <Notice tone="error" role="alert">
      {getErrorMessage(error)}
    </Notice>
  );
}
