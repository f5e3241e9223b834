import { DELETED_DISPLAY_NAME } from '@curbloop/domain/accountDeletion.js';
import { Link } from 'react-router';

/** `id` is null on a record that an account deletion anonymised. */
export function UserLink({ id, name }) {
  if (!id) return DELETED_DISPLAY_NAME;
  return (
    <Link to={`/users/${id}`}>
      <bdi>{name}</bdi>
    </Link>
  );
}
