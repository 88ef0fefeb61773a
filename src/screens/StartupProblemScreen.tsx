import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import IconCircle from '../components/IconCircle';
import Cover from '../components/shell/Cover';
import Text from '../components/Text';
import { useAppDispatch } from '../hooks/store';
import { useAttempt } from '../hooks/useAttempt';
import { start } from '../store/lifecycle';

const StartupProblemScreen = ({
  message,
  cause,
}: {
  message: string;
  cause: string | null;
}) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  return (
    <Cover
      picture={<IconCircle icon="database" tone="bad" size={72} />}
      title={t('startup.title')}
      hint={message}
    >
      <Button
        label={t('common.tryAgain')}
        onPress={() => attempt(() => dispatch(start()))}
      />
      <Text centred selectable variant="caption" colour="quiet">
        {cause}
      </Text>
    </Cover>
  );
};

export default StartupProblemScreen;
