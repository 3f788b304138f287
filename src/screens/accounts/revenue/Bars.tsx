import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { colors } from '../../../theme';

const GAP_SHARE = 0.22;
const MAX_CORNER_RADIUS = 6;
// An empty bucket keeps a stub of this share of the height, so that the axis stays readable.
const MIN_HEIGHT_SHARE = 0.025;

export interface BarsProps {
  /** Each from 0 to 1. */
  heightShares: number[];
  selectedIndex: number;
  width: number;
  height: number;
}

/** The app's only use of the chart library, which loads with this module. */
export function Bars({ heightShares, selectedIndex, width, height }: BarsProps): ReactNode {
  const columnWidth = width / heightShares.length;
  const gap = columnWidth * GAP_SHARE;
  const data = heightShares.map((share, index) => ({
    value: Math.max(share, MIN_HEIGHT_SHARE) * 100,
    frontColor: colors[share === 0 ? 'borderControl' : index === selectedIndex ? 'primary' : 'primaryMuted'],
  }));

  return (
    <View style={{ paddingLeft: gap / 2 }}>
      <BarChart
        data={data}
        maxValue={100}
        width={width}
        height={height}
        barWidth={columnWidth - gap}
        barBorderRadius={Math.min(MAX_CORNER_RADIUS, columnWidth / 4)}
        spacing={gap}
        initialSpacing={0}
        endSpacing={0}
        yAxisExtraHeight={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        xAxisLabelsHeight={0}
        hideRules
        hideYAxisText
        disableScroll
        disablePress
      />
    </View>
  );
}
