import {
  getPinNumberLayout,
  PIN_HEAD_PATHS,
  PIN_HEIGHT,
  PIN_OUTLINE_WIDTH,
  PIN_TAIL_PATH,
  PIN_WIDTH,
} from '@site-inspection/design/pin-geometry';
import { OVERLAY_COLORS, PIN_COLORS } from '@site-inspection/design/tokens';
import type { Risk } from '@site-inspection/domain/records/issue';
import type { ReactNode } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { FONT_FAMILIES } from '../../ui/fonts';

interface IssuePinProps {
  risk: Risk;
  number?: number;
  width?: number;
  hasTail?: boolean;
}

export function IssuePin({ risk, number, width = PIN_WIDTH, hasTail = false }: IssuePinProps): ReactNode {
  const viewHeight = hasTail ? PIN_HEIGHT : PIN_WIDTH;
  return (
    <Svg width={width} height={(width * viewHeight) / PIN_WIDTH} viewBox={`0 0 ${PIN_WIDTH} ${viewHeight}`}>
      {hasTail && <Path d={PIN_TAIL_PATH} fill={OVERLAY_COLORS.text} />}
      <Path
        d={PIN_HEAD_PATHS[risk]}
        fill={PIN_COLORS[risk].fill}
        stroke={OVERLAY_COLORS.text}
        strokeWidth={PIN_OUTLINE_WIDTH}
        strokeLinejoin="round"
      />
      {number !== undefined && (
        <Text
          {...getPinNumberLayout(number)}
          fontFamily={FONT_FAMILIES[700]}
          textAnchor="middle"
          fill={PIN_COLORS[risk].number}
        >
          {number}
        </Text>
      )}
    </Svg>
  );
}
