import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

/** The rows of a CSV file in this folder, keyed by its header. */
export const readTable = (name) =>
  parse(readFileSync(new URL(name, import.meta.url)), { columns: true });
