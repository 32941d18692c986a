import { OVERLAY_COLORS } from '@site-inspection/design/tokens';
import type { Shape } from '@site-inspection/domain/records/markup';
import { z } from 'zod';
import { definePreference } from '../../sync/preferences';

export type Tool = Shape['type'] | 'select';
export type ShapeStyle = Pick<Shape, 'color' | 'stroke'>;

/** These are stored in shapes, so they do not follow the theme. */
export const MARKUP_COLORS = [
  { name: 'Yellow', color: OVERLAY_COLORS.measurement },
  { name: 'Red', color: '#FF3B30' },
  { name: 'Green', color: '#30D158' },
  { name: 'Blue', color: '#3D8BFF' },
  { name: 'White', color: '#FFFFFF' },
  { name: 'Black', color: '#000000' },
];

export const STROKE_WIDTHS = [
  { name: 'Thin', stroke: 5 },
  { name: 'Medium', stroke: 9 },
  { name: 'Thick', stroke: 15 },
];

export const STYLE_PREFERENCE = definePreference<ShapeStyle>(
  'markup-style',
  z.object({ color: z.string(), stroke: z.number() }),
  {
    color: OVERLAY_COLORS.measurement,
    stroke: 9,
  },
);
