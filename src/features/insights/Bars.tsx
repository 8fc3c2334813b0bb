import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { Line, Rect, Text as SvgText } from 'react-native-svg';
import type { Minor } from '../../domain/money/exact';
import { useDevice } from '../../ui/Device';
import { useTheme } from '../../ui/theme';
import { compactAmount, shortened, spokenChart } from './chartText';

export type Bar = { label: string; shortLabel?: string; net: Minor; color: string; onPress?: () => void };

interface Props {
  title: string;
  bars: Bar[];
  currency: string;
  /** Many thin bars are read against an axis. A few carry their own amounts. */
  withAxis?: boolean;
}

const HEIGHT = 184;
const FONT_SIZE = 12;
const LETTER_WIDTH = FONT_SIZE * 0.58;
const WIDEST_BAR = 72;
const CHART_MARGINS = 24;

/** Amounts as bars that start at zero, as wide as their card. */
export function Bars({ title, bars, currency, withAxis = false }: Props): ReactNode {
  const { colors } = useTheme();
  const { format } = useDevice();
  const [width, setWidth] = useState(0);

  const room = (width - CHART_MARGINS) / bars.length;
  const letters = Math.floor(room / LETTER_WIDTH);
  const exact = (net: Minor): string => format.money(net, currency);
  const compact = (net: Minor): string => compactAmount(net, currency, format);
  const amountText = bars.every(({ net }) => exact(net).length <= letters) ? exact : compact;

  function drawBar({ bar, radius }: BarChartRenderBarProps<Bar>): ReactNode {
    const color = bar.raw?.color;
    const middle = bar.x + bar.width / 2;
    return (
      <>
        {/* A sliver shows where the amount is tiny, and a loss is hollow, even when it stands alone. */}
        <Rect
          x={bar.x}
          y={bar.y}
          width={bar.width}
          height={Math.max(1, bar.height)}
          rx={radius}
          fill={color}
          {...(bar.value < 0 && { fillOpacity: 0.2, stroke: color })}
        />
        {!withAxis && (
          <>
            <SvgText
              x={middle}
              y={bar.y - 5}
              fontSize={FONT_SIZE}
              textAnchor="middle"
              fill={colors.onSurface}
            >
              {amountText(bar.value)}
            </SvgText>
            <Line
              x1={middle - room / 2}
              x2={middle + room / 2}
              y1={bar.baselineY}
              y2={bar.baselineY}
              stroke={colors.outline}
            />
          </>
        )}
      </>
    );
  }

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <BarChart
          data={bars.map((bar, place) => ({ ...bar, place }))}
          xKey="place"
          yKey="net"
          width={width}
          height={HEIGHT}
          theme={{
            background: colors.surface,
            plotBackground: colors.surface,
            grid: colors.outlineVariant,
            mutedText: colors.onSurfaceVariant,
            typography: { axisLabelSize: FONT_SIZE },
          }}
          yDomain={{ includeZero: true, nice: withAxis }}
          yTickCount={4}
          showYAxisLabels={withAxis}
          showHorizontalGridLines={withAxis}
          barWidthRatio={Math.min(0.8, WIDEST_BAR / room)}
          // The chart leaves room for axis labels even when they are hidden.
          formatYLabel={withAxis ? compact : () => ''}
          formatXLabel={(_, place) => bars[place]?.shortLabel ?? shortened(bars[place]?.label ?? '', letters)}
          labelStrategy={withAxis ? 'auto' : 'show'}
          renderBar={drawBar}
          interaction={withAxis ? 'none' : { mode: 'tap', onSelect: ({ raw }) => raw?.onPress?.() }}
          selectionAnimation={false}
          tooltip={false}
          accessibilityLabel={spokenChart(
            title,
            bars.map(({ label, net }) => [label, exact(net)]),
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT } });
