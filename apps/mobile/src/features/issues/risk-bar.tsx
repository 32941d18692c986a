import { PIN_COLORS, RADII } from '@site-inspection/design/tokens';
import type { Risk } from '@site-inspection/domain/records/issue';
import { RISKS } from '@site-inspection/domain/risks';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The share of each risk among `risks`, most severe first. It is as wide as its parent. */
export function RiskBar({ risks, height = 6 }: { risks: readonly Risk[]; height?: number }): ReactNode {
  return (
    <View
      aria-hidden
      style={{ flexDirection: 'row-reverse', gap: 2, height, overflow: 'hidden', borderRadius: RADII.pill }}
    >
      {RISKS.map((risk) => {
        const count = risks.filter((other) => other === risk).length;
        return count > 0 && <View key={risk} style={{ flex: count, backgroundColor: PIN_COLORS[risk].fill }} />;
      })}
    </View>
  );
}
