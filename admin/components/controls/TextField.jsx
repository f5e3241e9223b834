import { useId } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import './TextField.css';

/** A field of the enclosing `ActionDialog`. With `rows` it is a text area. */
export function TextField({ name, label, hint, ...inputProps }) {
  const id = useId();
  const { register } = useFormContext();
  const error = useFormState({ name }).errors[name];
  const Input = inputProps.rows ? 'textarea' : 'input';

  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Input
        id={id}
        className="text-input"
        autoComplete="off"
        aria-invalid={Boolean(error)}
        aria-describedby={`${id}-message`}
        {...inputProps}
        {...register(name, { valueAsNumber: inputProps.type === 'number' })}
      />
      <p id={`${id}-message`} className={error ? 'field-error' : 'secondary-text'}>
        {error?.message ?? hint}
      </p>
    </div>
  );
}

export function CheckboxField({ name, label }) {
  const { register } = useFormContext();
  return (
    <label className="checkbox-field">
      <input type="checkbox" {...register(name)} />
      {label}
    </label>
  );
}
