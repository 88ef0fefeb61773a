import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH } from '../../config/layout';
import { usePalette } from '../../hooks/surroundings';
import type { VisitForm } from '../../types/forms';
import Icon from '../Icon';
import Row from '../Row';
import Tap from '../Tap';
import Field from './Field';

const RATINGS = [1, 2, 3, 4, 5];

/** Tapping the chosen rating again clears it. */
const RatingField = () => {
  const { t } = useTranslation();
  const { brand, quietTint } = usePalette();
  const { field } = useController<VisitForm, 'rating'>({ name: 'rating' });
  return (
    <Field optional label={t('fields.rating')}>
      <Row wrap role="radiogroup" aria-label={t('fields.rating')}>
        {RATINGS.map(count => {
          const isLit = count <= (field.value ?? 0);
          return (
            <Tap
              key={count}
              role="radio"
              aria-checked={count === field.value}
              aria-label={t('form.stars', { count })}
              onPress={() =>
                field.onChange(count === field.value ? null : count)
              }
              style={[
                styles.star,
                { backgroundColor: isLit ? brand : quietTint },
              ]}
            >
              <Icon
                name="star"
                size={22}
                colour={isLit ? 'onBrand' : 'quiet'}
              />
            </Tap>
          );
        })}
      </Row>
    </Field>
  );
};

const styles = StyleSheet.create({
  star: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH / 2,
  },
});

export default RatingField;
