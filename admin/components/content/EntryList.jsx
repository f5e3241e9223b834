import './EntryList.css';

/** `children(item)` is the content of one entry. */
export function EntryList({ items, children }) {
  return (
    <ul className="entry-list">
      {items.map((item) => (
        <li key={item.id}>{children(item)}</li>
      ))}
    </ul>
  );
}
