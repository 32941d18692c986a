import type { LinkDetail } from '@site-inspection/domain/api/links';
import { formatDate } from '@site-inspection/domain/dates';
import { formatCount } from '@site-inspection/domain/format-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, StatisticRow } from '../../ui/card';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { createStyleHook } from '../../ui/theme';
import { describeLastOpen } from './link-text';

const CHART_HEIGHT = 104;
const MIN_BAR_HEIGHT = 2;

export function LinkAnalytics({ link, now }: { link: LinkDetail; now: number }): ReactNode {
  const styles = useStyles();
  const { daily_opens: days, visitor_count, download_count } = link.analytics;
  const peakCount = Math.max(...days.map((day) => day.open_count));
  const axisDates = days
    .filter((_day, index) => index === 0 || index === Math.floor(days.length / 2))
    .map(({ date }) => formatDate(date, 'short'));
  const spokenValues = days
    .filter((day) => day.open_count > 0)
    .map((day) => `${formatDate(day.date, 'dayMonth')}: ${day.open_count}`);

  return (
    <View style={styles.analytics}>
      <StatisticRow
        statistics={[
          { label: 'Opens', value: link.open_count },
          { label: 'Visitors', value: visitor_count },
          { label: 'Downloads', value: download_count },
        ]}
      />
      <Card>
        <View style={styles.spread}>
          <Text role="heading" variant="headline">
            Daily opens
          </Text>
          <Text variant="caption" color="textSecondary">
            {describeLastOpen(link, now)}
          </Text>
        </View>
        {peakCount === 0 ? (
          <Text color="textSecondary">No opens in the last {days.length} days. Your own previews don’t count.</Text>
        ) : (
          <>
            <View accessible role="img" aria-label={spokenValues.join(', ')} style={styles.chart}>
              {days.map(({ date, open_count }) => (
                <View
                  key={date}
                  style={[
                    styles.bar,
                    open_count > 0 && styles.filledBar,
                    { height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * open_count) / peakCount) },
                  ]}
                />
              ))}
            </View>
            <View aria-hidden style={[styles.spread, styles.axis]}>
              {[...axisDates, 'Today'].map((label) => (
                <Text key={label} variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                  {label}
                </Text>
              ))}
            </View>
          </>
        )}
      </Card>
      <Text variant="caption" color="textSecondary">
        {peakCount > 0 ? `The busiest day had ${formatCount(peakCount, 'open')}. ` : null}“Visitors” adds up each day’s
        unique visitors.
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  analytics: { gap: 8 },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: CHART_HEIGHT },
  bar: { flex: 1, borderTopLeftRadius: 3, borderTopRightRadius: 3, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.accent },
  axis: { marginTop: -6 },
}));
