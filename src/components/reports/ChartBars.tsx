import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import type { Totals } from '../../domain/listing';
import { useTheme } from '../../providers/ThemeProvider';

const BAR_WIDTH = 13;
const BAR_GAP = 3;
const BAR_RADIUS = 4;
const PAIR_WIDTH = 2 * BAR_WIDTH + BAR_GAP;
/** Keeps a small amount visible beside a large one. */
const MIN_BAR_HEIGHT = 3;

interface Props {
  buckets: Totals[];
  /** The amount of a bar that has the full `height`. */
  maxKobo: number;
  height: number;
}

/** The drawing alone. The library's bars have no accessible labels, so `ChartColumn`s cover them. */
export function ChartBars({ buckets, maxKobo, height }: Props) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const pairGap = Math.max(0, width / buckets.length - PAIR_WIDTH);

  function getBarHeight(amountKobo: number) {
    return amountKobo === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, (amountKobo / maxKobo) * height);
  }

  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-x-0 top-0"
      // Not `initialSpacing`, which the library applies twice in a browser.
      style={{ height, paddingLeft: pairGap / 2 }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          data={buckets.flatMap(({ inKobo, outKobo }) => [
            { value: getBarHeight(inKobo), frontColor: colors.positive, spacing: BAR_GAP },
            { value: getBarHeight(outKobo), frontColor: colors.negative, spacing: pairGap },
          ])}
          width={width}
          height={height}
          maxValue={height}
          barWidth={BAR_WIDTH}
          barBorderTopLeftRadius={BAR_RADIUS}
          barBorderTopRightRadius={BAR_RADIUS}
          initialSpacing={0}
          endSpacing={0}
          xAxisThickness={0}
          yAxisThickness={0}
          yAxisLabelWidth={0}
          yAxisExtraHeight={0}
          hideAxesAndRules
          disablePress
          disableScroll
        />
      )}
    </View>
  );
}
