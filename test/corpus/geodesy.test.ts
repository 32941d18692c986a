import { geoPointSchema } from '@site-inspection/domain/fields';
import { computeMeasurementValue, findGeometryError } from '@site-inspection/domain/measurement-geometry';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { getCorpusPath } from './corpus-directory';

const TOLERANCES = { distance: 0.001, area: 0.01 };
const geometrySchema = z.object({
  name: z.string(),
  kind: z.enum(['distance', 'area']),
  points: z.array(geoPointSchema),
});
const caseSchema = z.union([
  geometrySchema.extend({ expected_value_m: z.number() }),
  geometrySchema.extend({ expected_error: z.string() }),
]);
const cases = z
  .array(caseSchema)
  .length(120)
  .parse(JSON.parse(readFileSync(getCorpusPath('geodesy/cases.json'), 'utf8')));

test.each(cases.filter((geodesyCase) => 'expected_value_m' in geodesyCase))(
  'measures $name',
  ({ kind, points, expected_value_m }) => {
    expect(Math.abs(computeMeasurementValue(kind, points) - expected_value_m)).toBeLessThanOrEqual(TOLERANCES[kind]);
  },
);

test.each(cases.filter((geodesyCase) => 'expected_error' in geodesyCase))(
  'rejects $name',
  ({ kind, points, expected_error }) => {
    expect(findGeometryError(kind, points)).toBe(expected_error);
  },
);
