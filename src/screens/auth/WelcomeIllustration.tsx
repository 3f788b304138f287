import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { colors } from '../../theme';

const FRINGE_POSITIONS = Array.from({ length: 16 }, (_, index) => -60 + index * 8);
const BORDER_POSITIONS = Array.from({ length: 11 }, (_, index) => -80 + index * 16);
const BUBBLES = [
  { cx: 62, cy: 74, r: 20 },
  { cx: 36, cy: 116, r: 10 },
  { cx: 92, cy: 36, r: 8 },
  { cx: 288, cy: 62, r: 13 },
  { cx: 310, cy: 96, r: 6 },
];
const QR_FINDER_POSITIONS = [
  [0, 0],
  [28, 0],
  [0, 28],
] as const;
const QR_MODULES_PATH =
  'M20 0h4v8h-4zM20 12h4v12h-4zM0 20h8v4H0zM12 20h4v4h-4zM28 20h16v4H28zM20 28h8v4h-8zM32 28h4v8h-4zM40 28h4v4h-4zM20 36h4v8h-4zM28 40h8v4h-8zM40 36h4v8h-4z';

function buildDiamond(x: number, y: number, halfWidth: number, halfHeight = halfWidth): string {
  return `M${x} ${y - halfHeight}L${x + halfWidth} ${y}L${x} ${y + halfHeight}L${x - halfWidth} ${y}Z`;
}

function Kilim({ color, accentColor }: { color: string; accentColor: string }): ReactNode {
  return (
    <G>
      {FRINGE_POSITIONS.map((x) => (
        <Line
          key={x}
          x1={x}
          x2={x}
          y1={-106}
          y2={106}
          stroke={colors.white}
          strokeWidth={3}
          strokeLinecap="round"
        />
      ))}
      <Rect x={-68} y={-96} width={136} height={192} rx={6} fill={color} />
      <Path
        d={BORDER_POSITIONS.map((y) => buildDiamond(-57, y, 4, 6) + buildDiamond(57, y, 4, 6)).join('')}
        fill={accentColor}
      />
      <Rect x={-46} y={-84} width={92} height={168} fill="none" stroke={accentColor} strokeWidth={2} />
      <Path d={buildDiamond(0, 0, 36, 48)} fill="none" stroke={colors.white} strokeWidth={5} />
      <Path d={buildDiamond(0, 0, 19, 26)} fill={colors.white} />
      <Path d={buildDiamond(0, 0, 7, 10)} fill={colors.warning} />
      <Path
        d={[-64, 64]
          .map(
            (y) => buildDiamond(-27, y, 8, 11) + buildDiamond(27, y, 8, 11) + buildDiamond(0, y * 1.1, 4, 6),
          )
          .join('')}
        fill={accentColor}
      />
    </G>
  );
}

function QrLabel(): ReactNode {
  return (
    <G>
      <Rect x={-12} y={-20} width={68} height={96} rx={10} fill={colors.white} stroke={colors.primaryMuted} />
      <Circle cx={22} cy={-11} r={3} fill={colors.primaryMuted} />
      {QR_FINDER_POSITIONS.map(([x, y]) => (
        <G key={`${x}-${y}`}>
          <Rect
            x={x + 1.5}
            y={y + 1.5}
            width={13}
            height={13}
            fill="none"
            stroke={colors.inverse}
            strokeWidth={3}
          />
          <Rect x={x + 5} y={y + 5} width={6} height={6} fill={colors.inverse} />
        </G>
      ))}
      <Path d={QR_MODULES_PATH} fill={colors.inverse} />
      <Rect y={52} width={44} height={5} rx={2.5} fill={colors.inverse} />
      <Rect y={61} width={28} height={4} rx={2} fill={colors.borderField} />
    </G>
  );
}

/** Two washed kilims and a label. It scales to fill its parent. */
export function WelcomeIllustration(): ReactNode {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 340 290">
      <Circle cx={170} cy={145} r={136} fill={colors.primaryBorder} />
      <G transform="translate(122 156) rotate(-16) scale(0.86)">
        <Kilim color={colors.danger} accentColor={colors.warningTint} />
      </G>
      <G transform="translate(186 142) rotate(7)">
        <Kilim color={colors.primary} accentColor={colors.primaryMuted} />
      </G>
      {BUBBLES.map(({ cx, cy, r }) => (
        <G key={cx}>
          <Circle cx={cx} cy={cy} r={r} fill={colors.white} stroke={colors.primaryMuted} strokeWidth={2} />
          <Path
            d={`M${cx - r * 0.55} ${cy}A${r * 0.55} ${r * 0.55} 0 0 1 ${cx} ${cy - r * 0.55}`}
            fill="none"
            stroke={colors.primaryMuted}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </G>
      ))}
      <G transform="translate(244 180) rotate(-8)">
        <QrLabel />
      </G>
      <Circle cx={296} cy={156} r={16} fill={colors.success} stroke={colors.white} strokeWidth={3} />
      <Path
        d="m289 156 5 5 9-10"
        fill="none"
        stroke={colors.white}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
