import { Button } from './Button.jsx';

/** @param {object} props.query A result of `usePagedQuery`. */
export function LoadMoreButton({ query }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="text"
      disabled={query.isFetchingNextPage}
      onClick={() => query.fetchNextPage()}
    >
      Show more
    </Button>
  );
}
