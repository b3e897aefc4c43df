import type {StorageWrites} from './JsonStorage';

/**
 * The last two hex digits of a row's UUID choose one of 256 buckets. A key per row makes a start
 * slow, and a key per collection would exceed the 2 MB that Android can read as one value.
 */
const BUCKET_NAME_LENGTH = 2;

interface StoredRow {
  id: string;
}

type RowsById = ReadonlyMap<string, StoredRow>;

function getBucketName(id: string): string {
  return id.slice(-BUCKET_NAME_LENGTH);
}

/** Returns the rows of the buckets in `values` whose key starts with `prefix`. */
export function collectRows<Row extends StoredRow>(
  values: ReadonlyMap<string, unknown>,
  prefix: string,
): Map<string, Row> {
  const rows = new Map<string, Row>();
  values.forEach((bucket, key) => {
    if (key.startsWith(prefix)) {
      (bucket as Row[]).forEach(row => rows.set(row.id, row));
    }
  });
  return rows;
}

/** Rewrites each bucket in which a row was added, replaced or removed. */
export function buildBucketWrites(
  prefix: string,
  previousRows: RowsById,
  nextRows: RowsById,
): StorageWrites {
  const changedBuckets = new Map<string, StoredRow[]>(
    listChangedIds(previousRows, nextRows).map(id => [getBucketName(id), []]),
  );
  nextRows.forEach((row, id) =>
    changedBuckets.get(getBucketName(id))?.push(row),
  );
  return Object.fromEntries(
    [...changedBuckets].map(([name, rows]) => [
      prefix + name,
      rows.length > 0 ? rows : null,
    ]),
  );
}

function listChangedIds(previousRows: RowsById, nextRows: RowsById): string[] {
  const changedIds: string[] = [];
  nextRows.forEach((row, id) => {
    if (row !== previousRows.get(id)) {
      changedIds.push(id);
    }
  });
  previousRows.forEach((_row, id) => {
    if (!nextRows.has(id)) {
      changedIds.push(id);
    }
  });
  return changedIds;
}
