import './Button.css';

/** @param {'primary' | 'secondary' | 'text' | 'destructive'} [props.variant] */
export function Button({ variant = 'primary', ...buttonProps }) {
  return <button type="button" className={`button button-${variant}`} {...buttonProps} />;
}
