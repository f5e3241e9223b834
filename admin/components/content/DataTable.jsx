import { LoadMoreButton } from '../controls/LoadMoreButton.jsx';
import { QueryView } from '../feedback/QueryView.jsx';
import { StateMessage } from '../feedback/StateMessage.jsx';
import './DataTable.css';

/**
 * @param {{ header: string, render: Function, kind?: 'text' | 'number' | 'actions' }[]} props.columns
 *   Only a `text` column wraps.
 */
export function DataTable({ label, columns, rows }) {
  return (
    <div className="data-table" role="group" aria-label={label} tabIndex={0}>
      <table>
        <thead>
          <tr>
            {columns.map(({ header, kind }) => (
              <th key={header} scope="col" className="section-label" data-kind={kind}>
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={row.id}>
              {columns.map(({ header, kind, render }) => (
                <td key={header} data-kind={kind} data-header={header}>
                  {render(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** A `DataTable` of a `usePagedQuery` result. `emptyState` holds the props of a `StateMessage`. */
export function QueryTable({ query, emptyState, ...tableProps }) {
  return (
    <QueryView query={query}>
      {(rows) =>
        rows.length === 0 ? (
          <StateMessage {...emptyState} />
        ) : (
          <>
            <DataTable {...tableProps} rows={rows} />
            <LoadMoreButton query={query} />
          </>
        )
      }
    </QueryView>
  );
}
