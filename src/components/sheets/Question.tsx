import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../config/layout';
import { usePalette } from '../../hooks/surroundings';
import ChoiceRow, { type Choice } from '../ChoiceRow';
import Surface from '../Surface';
import Text from '../Text';

interface Props<Answer> {
  title: string;
  answers: Choice<Answer>[];
  chosen: Answer | undefined;
  onAnswer(answer: Answer): void;
}

const Question = <Answer extends string>({
  title,
  answers,
  chosen,
  onAnswer,
}: Props<Answer>) => {
  const { t } = useTranslation();
  const { brand, inputBorder } = usePalette();
  return (
    <Surface>
      <View>
        <Text variant="title">{title}</Text>
        <Text variant="detail" colour="quiet">
          {t('sheets.questions.hint')}
        </Text>
      </View>
      <View role="radiogroup" aria-label={title} style={styles.answers}>
        {answers.map(({ value, label }) => (
          <View
            key={value}
            style={[
              styles.answer,
              { borderColor: value === chosen ? brand : inputBorder },
            ]}
          >
            <ChoiceRow
              label={label}
              checked={value === chosen}
              onPress={() => onAnswer(value)}
            />
          </View>
        ))}
      </View>
    </Surface>
  );
};

const styles = StyleSheet.create({
  answers: { gap: SPACE.tight },
  answer: { borderWidth: 1, borderRadius: RADIUS.row + 1 },
});

export default Question;
