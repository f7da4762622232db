// Code sees instants as epoch milliseconds; Firestore holds them as timestamps.
// A field is an instant when it is named `at` or ends in `At`.
import { Timestamp } from 'firebase-admin/firestore';
import { mapLeaves } from '../domain/mapLeaves.js';

export const toStored = (data) =>
  mapLeaves(data, (value, key) =>
    typeof value === 'number' && /(^|\.)at$|At$/.test(key) ? Timestamp.fromMillis(value) : value,
  );

export function toRecord(snapshot) {
  if (!snapshot.exists) return null;
  const data = mapLeaves(snapshot.data(), (value) =>
    value instanceof Timestamp ? value.toMillis() : value,
  );
  return { ...data, id: snapshot.id };
}
