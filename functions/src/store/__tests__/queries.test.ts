import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fieldOverrides } from '../../../../firestore.indexes.json';
import * as queries from '../queries';

/** Builds the query on a stand-in for Firestore, and notes what it asks of an index. */
function needsOf(buildQuery) {
  const needs = { orders: {} };
  const note = (changes, orders) => {
    Object.assign(needs, changes);
    Object.assign(needs.orders, orders);
    return query;
  };
  const query = {
    collection: collectionGroup => note({ collectionGroup, queryScope: 'COLLECTION' }),
    collectionGroup: collectionGroup => note({ collectionGroup, queryScope: 'COLLECTION_GROUP' }),
    where: field => note({}, { [field]: 'ASCENDING' }),
    orderBy: (field, direction) =>
      note({}, { [field]: direction === 'desc' ? 'DESCENDING' : 'ASCENDING' }),
    withConverter: () => query,
    select: () => query,
    limit: () => query,
  };
  buildQuery(query, 0);
  return needs;
}

it.each(Object.entries(queries))('%s is served by one declared single-field index', (_, build) => {
  const { collectionGroup, queryScope, orders } = needsOf(build);
  const [[fieldPath, order]] = Object.entries(orders);

  // Every index ends with the document's name, in the direction of its last field.
  expect({ __name__: order, ...orders }).toEqual({ [fieldPath]: order, __name__: order });
  expect(fieldOverrides).toContainEqual({
    collectionGroup,
    fieldPath,
    indexes: expect.arrayContaining([{ order, queryScope }]),
  });
});

it('is the only file that filters or sorts', () => {
  const querying = readdirSync('functions/src', { recursive: true })
    .filter(file => /\.tsx?$/.test(file) && !file.includes('__tests__'))
    .filter(file => /\.(where|orderBy)\(/.test(readFileSync(join('functions/src', file), 'utf8')));

  expect(querying).toEqual([join('store', 'queries.ts')]);
});
