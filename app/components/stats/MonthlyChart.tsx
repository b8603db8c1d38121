import type { Stats } from '@pestwatch/contract';
import { Fragment, useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
  Text as SvgText,
} from 'react-native-svg';
import { formatMonth } from '../../locales/dates';
import { fonts, useTheme } from '../../theme';
import { BANDS, bandStep } from './chartScale';

const HEIGHT = 208;
const TOP = 26;
const FLOOR = HEIGHT - 28;
const ABOVE_DOT = 10;
const BELOW_DOT = 18;
const DIGIT_WIDTH = 8;
const LABEL = { fontFamily: fonts.regular, fontSize: 12 };

export default function MonthlyChart({
  months,
}: Pick<Stats, 'months'>): ReactElement {
  const { t } = useTranslation(['stats', 'common']);
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const fade = useId();

  const step = bandStep(Math.max(...months.map(({ count }) => count)));
  const ceiling = step * BANDS;
  const labelWidth = String(ceiling).length * DIGIT_WIDTH;
  const left = labelWidth + 8;
  const column = (width - left) / months.length;
  const yOf = (count: number): number =>
    FLOOR - (count / ceiling) * (FLOOR - TOP);
  const dots = months.map((month, index) => ({
    ...month,
    x: left + column * (index + 0.5),
    y: yOf(month.count),
  }));
  const line = dots.map(({ x, y }) => `${x},${y}`).join(' ');
  // In a dip, the line would run through a count set above its dot.
  const countY = (y: number, index: number): number => {
    const neighbours = [dots[index - 1], dots[index + 1]];
    const inDip = neighbours.every(dot => !dot || dot.y < y);
    return inDip && y + BELOW_DOT < FLOOR ? y + BELOW_DOT : y - ABOVE_DOT;
  };
  const spoken = months
    .map(({ month, count }) =>
      t('common:labelled', {
        label: formatMonth(month),
        value: t('jobs', { count }),
      }),
    )
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('chart', { months: spoken })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.3} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {Array.from({ length: BANDS + 1 }, (_, band) => band * step).map(
            count => (
              <Fragment key={count}>
                <Line
                  x1={left}
                  x2={width}
                  y1={yOf(count)}
                  y2={yOf(count)}
                  stroke={colors.hairline}
                  strokeDasharray="4 4"
                />
                <SvgText
                  {...LABEL}
                  x={labelWidth}
                  y={yOf(count) + 4}
                  textAnchor="end"
                  fill={colors.muted}
                >
                  {String(count)}
                </SvgText>
              </Fragment>
            ),
          )}
          <Polygon
            points={`${left + column / 2},${FLOOR} ${line} ${width - column / 2},${FLOOR}`}
            fill={`url(#${fade})`}
          />
          <Polyline
            points={line}
            fill="none"
            stroke={colors.accent}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          {dots.map(({ month, count, x, y }, index) => (
            <Fragment key={month}>
              <Circle
                cx={x}
                cy={y}
                r={3.5}
                fill={colors.page}
                stroke={colors.accent}
                strokeWidth={2}
              />
              {count > 0 && labelWidth <= column && (
                <SvgText
                  {...LABEL}
                  x={x}
                  y={countY(y, index)}
                  textAnchor="middle"
                  fill={colors.text}
                >
                  {String(count)}
                </SvgText>
              )}
              <SvgText
                {...LABEL}
                x={x}
                y={HEIGHT - 6}
                textAnchor="middle"
                fill={colors.muted}
              >
                {formatMonth(month, 'short').slice(
                  0,
                  column < 32 ? 1 : undefined,
                )}
              </SvgText>
            </Fragment>
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, overflow: 'hidden' },
});
