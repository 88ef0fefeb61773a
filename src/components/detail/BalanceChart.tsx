import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useFormat, usePalette } from '../../hooks/surroundings';
import { unitsText } from '../../rules/cardWording';
import type { Forecast } from '../../rules/forecast';
import type { balancePoints } from '../../rules/history';
import type { CardTotals } from '../../types/views';
import { daysBetween } from '../../utils/days';
import Row from '../Row';
import Text from '../Text';

const [WIDTH, HEIGHT, INSET] = [320, 96, 6];

type Point = ReturnType<typeof balancePoints>[number];

interface Props {
  card: CardTotals;
  points: Point[];
  forecast: Forecast | null;
}

/** The balance in steps, and the forecast dashed from there to the expiry. */
const BalanceChart = ({ card, points, forecast }: Props) => {
  const { t } = useTranslation();
  const { brand, brandTint, caution, good, border } = usePalette();
  const format = useFormat();
  const [first, latest] = [points[0], points.at(-1)];
  if (!first || !latest) return null;

  const ahead = forecast &&
    forecast.expiry > latest.day && {
      day: forecast.expiry,
      balance: forecast.left,
    };
  const end = ahead || latest;
  const balances = points.map(({ balance }) => balance);
  const [low, high] = [Math.min(0, ...balances), Math.max(1, ...balances)];
  const span = Math.max(1, daysBetween(first.day, end.day));
  const x = ({ day }: Point) =>
    INSET + (daysBetween(first.day, day) / span) * (WIDTH - 2 * INSET);
  const y = (balance: number) =>
    INSET + ((high - balance) / (high - low)) * (HEIGHT - 2 * INSET);
  const at = (point: Point) => `${x(point)} ${y(point.balance)}`;
  const steps = `M${at(first)}${points.map(point => `H${x(point)}V${y(point.balance)}`).join('')}`;
  const outlook = forecast?.left ? caution : good;

  const caption = ({ day, balance }: Point) =>
    `${format.day(day)}\n${unitsText(card, balance, format)}`;
  const summary = t('detail.chartSummary', {
    from: format.day(first.day),
    first: unitsText(card, first.balance, format),
    last: unitsText(card, latest.balance, format),
  });
  return (
    <View accessible role="img" aria-label={summary}>
      <View style={styles.plot}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          fill="none"
        >
          <Path d={`${steps}V${y(0)}H${INSET}Z`} fill={brandTint} />
          <Path d={`M0 ${y(0)}H${WIDTH}`} stroke={border} />
          <Path
            d={steps}
            stroke={brand}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {ahead && (
            <Path
              d={`M${at(latest)}L${at(ahead)}`}
              stroke={outlook}
              strokeWidth={2}
              strokeDasharray="5 5"
            />
          )}
          {ahead && (
            <Circle cx={x(ahead)} cy={y(ahead.balance)} r={4} fill={outlook} />
          )}
          <Circle cx={x(latest)} cy={y(latest.balance)} r={4} fill={brand} />
        </Svg>
      </View>
      <Row wrap>
        <Text variant="caption" colour="quiet">
          {caption(first)}
        </Text>
        <Text variant="caption" colour="quiet" style={styles.end}>
          {caption(end)}
        </Text>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  plot: { aspectRatio: WIDTH / HEIGHT },
  end: { flexGrow: 1, textAlign: 'right' },
});

export default BalanceChart;
