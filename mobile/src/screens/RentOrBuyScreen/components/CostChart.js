import { Fragment, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { Stack, Text } from '../../../components/ui';
import { CostOption } from '../../../generated/enums';
import { useTheme } from '../../../theme';
import { formatDate } from '../../../utils/days';
import { formatMoneyShort } from '../../../utils/money';
import { COST_OPTIONS } from '../costOptions';

const HEIGHT = 150;
const INSET = 6;
// Rent can climb far past both prices. Cutting it off keeps the crossings readable.
const HEADROOM = 1.6;

function useStroke() {
  const { colors } = useTheme();
  return (option) => ({
    stroke: colors[COST_OPTIONS[option].color],
    strokeDasharray: COST_OPTIONS[option].dashes,
    strokeWidth: 2.5,
    strokeLinecap: 'round',
  });
}

export function LineSample({ option }) {
  const strokeOf = useStroke();
  return (
    <Svg aria-hidden width={24} height={22}>
      <Line x1={2} y1={11} x2={23} y2={11} {...strokeOf(option)} />
    </Svg>
  );
}

export function CostChart({
  costs: { options, rentCurve, days, until, currency },
  label,
}) {
  const { colors } = useTheme();
  const strokeOf = useStroke();
  const [width, setWidth] = useState(0);
  const purchases = options.filter(({ option }) => option !== CostOption.RENT);
  const dearest = Math.max(1, ...purchases.map(({ cents }) => cents));
  const top = Math.min(
    dearest * HEADROOM,
    Math.max(dearest * 1.1, rentCurve[rentCurve.length - 1].cents),
  );
  const x = (day) => INSET + (day / days) * (width - 2 * INSET);
  const y = (cents) =>
    HEIGHT - INSET - (Math.max(0, cents) / top) * (HEIGHT - 2 * INSET);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={{ height: HEIGHT }}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <Line
              x1={x(0)}
              y1={y(0)}
              x2={x(days)}
              y2={y(0)}
              stroke={colors.control}
            />
            {purchases.map(({ option, cents }) => (
              <Line
                key={option}
                x1={x(0)}
                y1={y(cents)}
                x2={x(days)}
                y2={y(cents)}
                {...strokeOf(option)}
              />
            ))}
            <Polyline
              points={rentCurve
                .map(({ day, cents }) => `${x(day)},${y(cents)}`)
                .join(' ')}
              fill="none"
              strokeLinejoin="round"
              {...strokeOf(CostOption.RENT)}
            />
            {purchases
              .filter(({ breakEven }) => breakEven && breakEven.day <= days)
              .map(({ option, cents, breakEven: { day } }) => (
                <Fragment key={option}>
                  <Line
                    x1={x(day)}
                    y1={y(cents)}
                    x2={x(day)}
                    y2={y(0)}
                    stroke={colors.control}
                    strokeDasharray="2 3"
                  />
                  <Circle
                    cx={x(day)}
                    cy={y(cents)}
                    r={5}
                    fill={colors.panel}
                    {...strokeOf(option)}
                    strokeDasharray={undefined}
                  />
                </Fragment>
              ))}
          </Svg>
        )}
        {purchases.map(({ option, cents, breakEven }) => (
          <Text
            key={option}
            variant="caption"
            color={COST_OPTIONS[option].color}
            maxFontSizeMultiplier={1.2}
            style={{
              position: 'absolute',
              // On the side where the rent's line does not cross.
              [breakEven?.day < days / 2 ? 'right' : 'left']: INSET,
              top: y(cents) + (cents === dearest ? -20 : 2),
            }}
          >
            {formatMoneyShort(cents, currency)}
          </Text>
        ))}
      </View>
      <Stack row justify="space-between">
        <Text variant="caption" color="quiet">
          Today
        </Text>
        <Text variant="caption" color="quiet">
          {formatDate(until)}
        </Text>
      </Stack>
    </View>
  );
}
