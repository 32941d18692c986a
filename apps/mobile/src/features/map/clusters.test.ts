import { expect, test } from 'vitest';
import { createClusterIndex, findExpansionZoom } from './clusters';

const SIZE = { width: 390, height: 844 };
const CENTER = { lat: 0, lng: 0 };
/** 11 m apart. */
const ADJACENT_ITEMS = [
  { id: 'a', ...CENTER },
  { id: 'b', lat: 0, lng: 0.0001 },
];

test.each([
  [17, ['a+2']],
  [20, ['a', 'b']],
])('at zoom %d, two items 11 m apart are %j', (zoom, expectedIds) => {
  expect(createClusterIndex(ADJACENT_ITEMS)({ center: CENTER, zoom }, SIZE).map(({ id }) => id)).toEqual(expectedIds);
});

test('a single item keeps its exact position', () => {
  const position = { lat: 33.756123456, lng: -118.213123456 };

  expect(createClusterIndex([{ id: 'a', ...position }])({ center: position, zoom: 18 }, SIZE)).toMatchObject([
    { position },
  ]);
});

test.each([
  { id: 'no position', lat: null, lng: null },
  { id: 'a position far from the viewport', lat: 1, lng: 1 },
])('omits an item with $id', (item) => {
  expect(createClusterIndex([item])({ center: CENTER, zoom: 18 }, SIZE)).toEqual([]);
});

test('lists an item across the antimeridian', () => {
  const listClusters = createClusterIndex([{ id: 'a', lat: 0, lng: -179.9999 }]);

  expect(listClusters({ center: { lat: 0, lng: 179.9999 }, zoom: 18 }, SIZE)).toHaveLength(1);
});

test('a cluster of two items 11 m apart splits at zoom 20', () => {
  expect(findExpansionZoom({ id: 'a+2', position: CENTER, items: ADJACENT_ITEMS }, 17)).toBe(20);
});

test('a cluster of items at one position never splits', () => {
  const items = ['a', 'b'].map((id) => ({ id, ...CENTER }));

  expect(findExpansionZoom({ id: 'a+2', position: CENTER, items }, 17)).toBe(Infinity);
});
