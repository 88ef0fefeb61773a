import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { useAmounts } from '../../hooks/useAmounts';
import { selectWorth } from '../../store/selectors';
import Figure from '../Figure';
import Row from '../Row';
import Surface from '../Surface';

const WorthSummary = () => {
  const { t } = useTranslation();
  const { amounts } = useAmounts(useAppSelector(selectWorth));
  const left = amounts(total => total.left);
  return (
    left.length > 0 && (
      <Surface panel>
        <Row wrap>
          <Figure label={t('cards.prepaidLeft')} values={left} colour="brand" />
          <Figure
            label={t('cards.atRisk')}
            values={amounts(total => total.atRisk)}
            colour="caution"
          />
        </Row>
      </Surface>
    )
  );
};

export default WorthSummary;
