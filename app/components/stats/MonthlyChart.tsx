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

const HEIGHT = 216;
const TOP = 12;
/** The counts and the months are in two rows below this, where the line cannot cross them. */
const FLOOR = HEIGHT - 48;
const DIGIT_WIDTH = 8;
const LINE = {
  fill: 'none',
  strokeWidth: 1.5,
  strokeLinejoin: 'round',
} as const;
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
  const points = dots.map(({ x, y }) => `${x},${y}`);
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
            points={`${left + column / 2},${FLOOR} ${points.join(' ')} ${width - column / 2},${FLOOR}`}
            fill={`url(#${fade})`}
          />
          <Polyline
            {...LINE}
            points={points.slice(0, -1).join(' ')}
            stroke={colors.accent}
          />
          {/* The last month is still running. */}
          <Polyline
            {...LINE}
            points={points.slice(-2).join(' ')}
            stroke={colors.accent}
            strokeDasharray="3 4"
          />
          {dots.map(({ month, count, x, y }) => (
            <Fragment key={month}>
              <Circle
                cx={x}
                cy={y}
                r={3.5}
                fill={colors.page}
                stroke={colors.accent}
                strokeWidth={2}
              />
              {labelWidth <= column && (
                <SvgText
                  {...LABEL}
                  x={x}
                  y={HEIGHT - 24}
                  textAnchor="middle"
                  fill={count > 0 ? colors.text : colors.muted}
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
