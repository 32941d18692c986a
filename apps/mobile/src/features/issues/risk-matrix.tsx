import { RADII, RISK_TONES, TONE_COLORS } from '@site-inspection/design/tokens';
import { groupByKey } from '@site-inspection/domain/collections';
import { RISK_LABELS, STATUS_LABELS } from '@site-inspection/domain/labels';
import { type Issue, ISSUE_STATUSES, type IssueStatus, type Risk } from '@site-inspection/domain/records/issue';
import { RISKS } from '@site-inspection/domain/risks';
import { isOpenStatus } from '@site-inspection/domain/status-transitions';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsNarrow } from '../../ui/use-is-narrow';
import { EMPTY_ISSUE_FILTER, type IssueFilter } from './issue-filter';
import { RiskTag } from './issue-tags';

const DESCENDING_RISKS = [...RISKS].reverse();

/** The number of issues for each risk and status. */
export function RiskMatrix({
  issues,
  onOpenList,
}: {
  issues: readonly Issue[];
  onOpenList: (filter: IssueFilter) => void;
}): ReactNode {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const issuesByCell = groupByKey(issues, (issue) => `${issue.risk}/${issue.status}`);
  const headingStyle = isNarrow ? styles.narrowRowHeading : styles.rowHeading;

  function renderCell(risk: Risk, status: IssueStatus): ReactNode {
    const count = issuesByCell.get(`${risk}/${status}`)?.length ?? 0;
    const tone = count > 0 && isOpenStatus(status) ? TONE_COLORS[RISK_TONES[risk]] : null;
    return (
      <Touchable
        key={status}
        aria-label={`${RISK_LABELS[risk]}, ${STATUS_LABELS[status]}: ${count}`}
        disabled={count === 0}
        hitSlop={2}
        onPress={() => onOpenList({ ...EMPTY_ISSUE_FILTER, risks: [risk], statuses: [status] })}
        style={[styles.cell, { backgroundColor: colors[tone?.surface ?? 'background'] }]}
      >
        <Text
          variant="headline"
          weight={count > 0 ? 700 : 400}
          color={tone?.text ?? 'textSecondary'}
          isTabular
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {count > 0 ? count : '–'}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="headline">
        Risk by status
      </Text>
      <View aria-hidden style={[styles.row, styles.columnHeadings]}>
        {!isNarrow && <View style={headingStyle} />}
        {ISSUE_STATUSES.map((status) => (
          <Text
            key={status}
            variant="tag"
            weight={400}
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.columnHeading}
          >
            {STATUS_LABELS[status]}
          </Text>
        ))}
      </View>
      {DESCENDING_RISKS.map((risk) => (
        <View key={risk} style={styles.row}>
          <View aria-hidden style={headingStyle}>
            <RiskTag risk={risk} />
          </View>
          {ISSUE_STATUSES.map((status) => renderCell(risk, status))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 5 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  columnHeadings: { alignItems: 'flex-end' },
  columnHeading: { flex: 1 },
  rowHeading: { width: 84, flexDirection: 'row' },
  narrowRowHeading: { width: '100%', flexDirection: 'row', marginTop: 4 },
  cell: {
    flex: 1,
    minWidth: 40,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 44,
    borderRadius: RADII.field,
  },
});
