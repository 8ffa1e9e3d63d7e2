import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BarChart, LineChart} from 'react-native-chart-kit/v2';
import {Circle} from 'react-native-svg';
import {FONTS, SPACING, useTheme} from '../../constants';
import {formatDate} from '../../utils';
import {ThemedText} from '../ThemedText/ThemedText';

const CHART_HEIGHT = 132;
const PACE_DASH_PATTERN = [4, 4];
const formatNoLabel = () => '';

/**
 * Sizes and themes a chart of `days`, and names its first and last date.
 * `children` is a function of the props that every chart takes.
 */
function ChartFrame({days, label, caption, plotStyle, children}) {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const theme = {
    background: 'transparent',
    plotBackground: 'transparent',
    grid: colors.divider,
    axis: colors.divider,
    text: colors.text,
    mutedText: colors.secondary,
    series: [colors.primary],
    typography: {fontFamily: FONTS.regular},
  };
  return (
    <View>
      <View
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={[styles.plot, plotStyle]}>
        {width > 0 &&
          children({
            width,
            height: CHART_HEIGHT,
            theme,
            xKey: 'date',
            legend: false,
            // Hidden labels still take their width, unless they are empty.
            formatYLabel: formatNoLabel,
            showHorizontalGridLines: true,
            accessibilityLabel: label,
          })}
      </View>
      <View style={styles.axis}>
        <ThemedText variant="caption" color="secondary">
          {formatDate(days[0].date, 'short')}
        </ThemedText>
        <ThemedText
          variant="caption"
          color="secondary"
          align="center"
          style={styles.caption}>
          {caption}
        </ThemedText>
        <ThemedText variant="caption" color="secondary">
          {formatDate(days[days.length - 1].date, 'short')}
        </ThemedText>
      </View>
    </View>
  );
}

/** A bar for each of `days`: `{date, sum}`. */
export function DailySalesChart({days, label, caption}) {
  const data = days.map(({date, sum}) => ({date, sum: Number(sum)}));
  return (
    <ChartFrame
      days={days}
      label={label}
      caption={caption}
      plotStyle={styles.barPlot}>
      {chartProps => (
        <BarChart
          {...chartProps}
          data={data}
          yKey="sum"
          barRadius={3}
          barWidthRatio={0.9}
          yTickCount={3}
          showXAxisLabels={false}
          showYAxisLabels={false}
        />
      )}
    </ChartFrame>
  );
}

/** Draws the `series` of `getPaceSeries`. */
export function PaceChart({series, hasTarget, label}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const data = series.map(({date, total, paceTotal}) => ({
    date,
    total: total === null ? null : Number(total),
    paceTotal: Number(paceTotal),
  }));
  const lastIndex = data.filter(day => day.total !== null).length - 1;
  const renderLastDot = ({dataIndex, x, y}) =>
    dataIndex === lastIndex && (
      <Circle cx={x} cy={y} r={4} fill={colors.primary} />
    );
  const totalLine = {
    yKey: 'total',
    color: colors.primary,
    strokeWidth: 2.5,
    area: true,
    dot: true,
  };
  const paceLine = {
    yKey: 'paceTotal',
    color: colors.secondary,
    strokeWidth: 1,
    strokeDasharray: PACE_DASH_PATTERN,
  };
  return (
    <ChartFrame
      days={series}
      label={label}
      caption={hasTarget && t('plans.paceLegend')}>
      {chartProps => (
        <LineChart
          {...chartProps}
          data={data}
          series={hasTarget ? [paceLine, totalLine] : [totalLine]}
          showDots={false}
          renderDot={renderLastDot}
          labelStrategy="hide"
          yAxisLabelWidth={0}
        />
      )}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  // The library pads its plot; this aligns the grid with the card's text.
  plot: {height: CHART_HEIGHT, marginLeft: -SPACING.sm, marginRight: -14},
  barPlot: {
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.lg,
  },
  axis: {flexDirection: 'row', gap: SPACING.sm},
  caption: {flex: 1},
});
