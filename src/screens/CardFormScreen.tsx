import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import NameFields from '../components/cards/NameFields';
import PurchaseFields from '../components/cards/PurchaseFields';
import DateField from '../components/form/DateField';
import FormPage from '../components/form/FormPage';
import NoteField from '../components/form/NoteField';
import TextField from '../components/form/TextField';
import { useAppSelector, useAppStore } from '../hooks/store';
import { useMirror } from '../hooks/useMirror';
import { newestFirst } from '../rules/cardList';
import {
  buyAgainForm,
  cardFormOf,
  newCardForm,
} from '../rules/forms/cardDrafts';
import type { State } from '../store';
import { saveCard } from '../store/cards';
import { selectCards, selectCurrency, selectFormat } from '../store/selectors';
import type { Routes, ScreenProps } from '../types/routes';

const draftFor = (state: State, { editId, buyAgainId }: Routes['CardForm']) => {
  const { today } = state.clock;
  const model = state.cards[editId ?? buyAgainId ?? ''];
  if (!model)
    return newCardForm(
      today,
      selectCurrency(state),
      newestFirst(selectCards(state))[0],
    );
  const format = selectFormat(state);
  return editId
    ? cardFormOf(model, format)
    : buyAgainForm(model, today, format);
};

const CardFormScreen = ({ route, navigation }: ScreenProps<'CardForm'>) => {
  const { t } = useTranslation();
  const { dispatch, getState } = useAppStore();
  const { editId } = route.params;
  const before = useAppSelector(state => state.cards[editId ?? '']);
  const [defaultValues] = useState(() => draftFor(getState(), route.params));
  const form = useForm({ defaultValues });
  // Correcting a saved card's price must not change its balance.
  useMirror(form, 'paidAmount', 'faceValue', !editId);

  return (
    <FormPage
      title={t(editId ? 'cardForm.edit' : 'cardForm.new')}
      form={form}
      save={(typed, agreed) =>
        dispatch(saveCard(typed, { ...agreed, cardId: editId }))
      }
      savedMessage={() => t('cardForm.saved')}
      leave={cardId =>
        editId
          ? navigation.goBack()
          : navigation.replace('CardDetail', { cardId })
      }
    >
      <NameFields />
      <PurchaseFields before={before} />
      <DateField name="openedAt" label={t('fields.openedAt')} />
      <DateField optional name="expiresAt" label={t('fields.expiresAt')} />
      <TextField
        optional
        name="memberNumber"
        label={t('fields.memberNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <NoteField />
    </FormPage>
  );
};

export default CardFormScreen;
