import { Circle, Ellipse, G, Path, Svg } from './svg';
import { useTheme } from '../../theme';
import { gearGlyphs } from './gearGlyphs';

const CLOUD =
  'M0 14a7 7 0 0 1 7-7a10 10 0 0 1 19-1a7.5 7.5 0 0 1 0 15H7a7 7 0 0 1-7-7z';
const SPARKLE = 'M0-7Q1-1 7 0Q1 1 0 7Q-1 1-7 0Q-1-1 0-7z';
const QUESTION =
  'M42 18h78a18 18 0 0 1 18 18v34a18 18 0 0 1-18 18H58l-20 14V87a18 18 0 0 1-14-17V36a18 18 0 0 1 18-18z';
const ANSWER =
  'M138 72h58a16 16 0 0 1 16 16v14a16 16 0 0 1-12 15v14l-18-13h-44a16 16 0 0 1-16-16V88a16 16 0 0 1 16-16z';

function Gear({ name, x, y, scale, color }) {
  return (
    <Path
      d={gearGlyphs[name]}
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill="none"
      stroke={color}
      strokeWidth={3 / scale}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function Outing({ colors }) {
  return (
    <G>
      <Circle cx={120} cy={72} r={66} fill={colors.wash} />
      <Ellipse cx={120} cy={130} rx={112} ry={9} fill={colors.outline} />
      <Circle cx={184} cy={28} r={13} fill={colors.star} />
      <Path
        d={CLOUD}
        transform="translate(182 26)"
        fill={colors.fieldOutline}
      />
      <Path d={CLOUD} transform="translate(24 30)" fill={colors.fieldOutline} />
      <Gear name="gear-cot" x={14} y={82} scale={2.2} color={colors.control} />
      <Gear
        name="gear-high-chair"
        x={172}
        y={72}
        scale={2.6}
        color={colors.control}
      />
      <Gear
        name="gear-stroller"
        x={66}
        y={34}
        scale={4.4}
        color={colors.accent}
      />
    </G>
  );
}

function Talk({ colors }) {
  return (
    <G>
      <Path d={QUESTION} fill={colors.wash} stroke={colors.fieldOutline} />
      <Gear
        name="gear-stroller"
        x={54}
        y={26}
        scale={2.2}
        color={colors.accent}
      />
      <Path d={ANSWER} fill={colors.fill} />
      {[149, 167, 185].map((x) => (
        <Circle key={x} cx={x} cy={95} r={5} fill={colors.onFill} />
      ))}
      <Path
        d={SPARKLE}
        transform="translate(172 40) scale(1.6)"
        fill={colors.star}
      />
      <Path d={SPARKLE} transform="translate(88 118)" fill={colors.accent} />
    </G>
  );
}

const SCENES = { outing: Outing, talk: Talk };

export function Illustration({ name, style }) {
  const Scene = SCENES[name];
  return (
    <Svg aria-hidden width={240} height={140} style={style}>
      <Scene colors={useTheme().colors} />
    </Svg>
  );
}
