import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/surroundings';
import { selectWorth } from '../../store/selectors';
import Figure from '../Figure';
import Row from '../Row';
import Surface from '../Surface';

const WorthSummary = () => {
  const { t } = useTranslation();
  const worth = useAppSelector(selectWorth);
  const format = useFormat();
  const amounts = (figure: 'left' | 'atRisk') =>
    worth
      .filter(total => total[figure] > 0)
      .map(total => format.money(total[figure], total.currency));
  const left = amounts('left');
  return (
    left.length > 0 && (
      <Surface panel>
        <Row wrap>
          <Figure label={t('cards.prepaidLeft')} values={left} colour="brand" />
          <Figure
            label={t('cards.atRisk')}
            values={amounts('atRisk')}
            colour="caution"
          />
        </Row>
      </Surface>
    )
  );
};

export default WorthSummary;
