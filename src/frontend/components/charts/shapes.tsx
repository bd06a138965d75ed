import type { ReactNode } from 'react';
import { G, Line, type LineProps, Path, type PathProps, Text, type TextProps } from 'react-native-svg';
import { Area, Bar, Curve, LineSegment, Point, VictoryLabel } from 'victory-native';

// victory-native's own shapes pass accessibility props that react-native-svg does not take.
// A chart is read through its card's readout, so these pass on geometry and paint alone.

type Styled<ShapeProps> = Omit<ShapeProps, 'style'> & { style?: PathProps };

function paintOf({
  fill,
  fillOpacity,
  opacity,
  stroke,
  strokeWidth,
  strokeDasharray,
}: PathProps = {}): PathProps {
  return { fill, fillOpacity, opacity, stroke, strokeWidth, strokeDasharray, strokeLinejoin: 'round' };
}

const PlainLine = ({ x1, y1, x2, y2, style }: Styled<LineProps>): ReactNode => (
  <Line x1={x1} y1={y1} x2={x2} y2={y2} {...paintOf(style)} />
);

const PlainPath = ({ d, style }: Styled<PathProps>): ReactNode => <Path d={d} {...paintOf(style)} />;

const PlainText = ({ x, y, dx, dy, children }: TextProps): ReactNode => (
  <Text x={x} y={y} dx={dx} dy={dy}>
    {children}
  </Text>
);

export const SHAPES = {
  rule: <LineSegment lineComponent={<PlainLine />} />,
  label: <VictoryLabel textComponent={<PlainText />} />,
  area: <Area pathComponent={<PlainPath />} />,
  curve: <Curve pathComponent={<PlainPath />} />,
  dot: <Point pathComponent={<PlainPath />} />,
  bar: <Bar pathComponent={<PlainPath />} />,
  unclipped: <G />,
};
