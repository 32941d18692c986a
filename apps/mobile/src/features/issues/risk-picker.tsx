import { RADII, RISK_TONES, TONE_COLORS } from '@site-inspection/design/tokens';
import { RISK_LABELS } from '@site-inspection/domain/labels';
import type { Risk } from '@site-inspection/domain/records/issue';
import { RISKS } from '@site-inspection/domain/risks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { createStyleHook, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { IssuePin } from './issue-pin';

export function RiskPicker({ value, onChange }: { value: Risk; onChange: (risk: Risk) => void }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Risk" style={styles.group}>
      {RISKS.map((risk) => {
        const isSelected = risk === value;
        const { text, surface } = TONE_COLORS[RISK_TONES[risk]];
        return (
          <Touchable
            key={risk}
            role="radio"
            aria-label={RISK_LABELS[risk]}
            aria-checked={isSelected}
            onPress={() => onChange(risk)}
            style={[
              styles.option,
              isSelected && [styles.selected, { borderColor: colors[text], backgroundColor: colors[surface] }],
            ]}
          >
            <IssuePin risk={risk} width={24} />
            <Text
              variant="caption"
              weight={600}
              color={isSelected ? text : 'text'}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {RISK_LABELS[risk]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: { flexDirection: 'row', gap: 8 },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 9,
    paddingHorizontal: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  selected: { paddingVertical: 8, paddingHorizontal: 0, borderWidth: 2 },
}));
