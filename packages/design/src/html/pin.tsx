/** @jsxImportSource preact */
import type { Risk } from '@site-inspection/domain/records/issue';
import type { JSX } from 'preact';
import {
  getPinNumberLayout,
  PIN_HEAD_PATHS,
  PIN_HEIGHT,
  PIN_OUTLINE_WIDTH,
  PIN_TAIL_PATH,
  PIN_WIDTH,
} from '../pin-geometry';
import { OVERLAY_COLORS, PIN_COLORS } from '../tokens';

interface PinProps {
  risk: Risk;
  number?: number;
  hasTail?: boolean;
}

/** An SVG with class `pin`. The page's stylesheet sets its width. */
export function Pin({ risk, number, hasTail = false }: PinProps): JSX.Element {
  const { x, y, fontSize } = getPinNumberLayout(number ?? 0);
  return (
    <svg class="pin" viewBox={`0 0 ${PIN_WIDTH} ${hasTail ? PIN_HEIGHT : PIN_WIDTH}`} aria-hidden="true">
      {hasTail && <path d={PIN_TAIL_PATH} fill={OVERLAY_COLORS.text} />}
      <path
        d={PIN_HEAD_PATHS[risk]}
        fill={PIN_COLORS[risk].fill}
        stroke={OVERLAY_COLORS.text}
        stroke-width={PIN_OUTLINE_WIDTH}
        stroke-linejoin="round"
      />
      <text x={x} y={y} font-size={fontSize} font-weight="700" text-anchor="middle" fill={PIN_COLORS[risk].number}>
        {number}
      </text>
    </svg>
  );
}
