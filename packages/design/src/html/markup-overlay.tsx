/** @jsxImportSource preact */
import type { PixelSize } from '@site-inspection/domain/media';
import type { Shape } from '@site-inspection/domain/records/markup';
import type { JSX } from 'preact';
import { buildShapePath, getStrokeWidth, layOutTextLabel } from '../markup-geometry';

interface MarkupOverlayProps {
  shapes: readonly Shape[];
  image: PixelSize;
  /** The `object-fit` of the image below the overlay. */
  fit?: 'contain' | 'cover';
}

/** A standalone SVG with class `markup`, to be laid over the image's box. */
export function MarkupOverlay({ shapes, image, fit = 'contain' }: MarkupOverlayProps): JSX.Element {
  return (
    <svg
      class="markup"
      xmlns="http://www.w3.org/2000/svg"
      viewBox={`0 0 ${image.width} ${image.height}`}
      preserveAspectRatio={fit === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet'}
      aria-hidden="true"
    >
      {shapes.map((shape) =>
        shape.type === 'text' ? (
          <TextShape shape={shape} image={image} />
        ) : (
          <path
            d={buildShapePath(shape, image)}
            fill="none"
            stroke={shape.color}
            stroke-width={getStrokeWidth(shape, image)}
            stroke-linecap="round"
            stroke-linejoin="round"
          />
        ),
      )}
    </svg>
  );
}

function TextShape({ shape, image }: { shape: Shape; image: PixelSize }): JSX.Element {
  const { x, y, width, height, radius, fontSize, baselineOffset, text, textColor } = layOutTextLabel(shape, image);
  return (
    <g>
      <rect x={x - width / 2} y={y - height / 2} width={width} height={height} rx={radius} fill={shape.color} />
      <text
        x={x}
        y={y + baselineOffset}
        font-family="Inter, 'Inter Variable', sans-serif"
        font-size={fontSize}
        font-weight="700"
        text-anchor="middle"
        fill={textColor}
      >
        {text}
      </text>
    </g>
  );
}
