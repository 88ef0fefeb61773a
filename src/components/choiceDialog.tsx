import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { DialogSpec } from '../hooks/useDialogs';
import { joinParts, searchKey } from '../utils/text';
import ChoiceRow, { type Choice } from './ChoiceRow';
import SearchBox from './SearchBox';
import Text from './Text';

interface Props<Value> {
  choices: Choice<Value>[];
  selected: Value;
  /** Adds a search box with this hint. */
  searchHint?: string;
  onChoose(value: Value): void;
}

const ChoiceList = <Value,>({
  choices,
  selected,
  searchHint,
  onChoose,
}: Props<Value>) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const wanted = searchKey(search);
  return (
    <>
      {searchHint && (
        <SearchBox
          placeholder={searchHint}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <FlatList
        data={choices.filter(({ label, detail }) =>
          searchKey(joinParts(label, detail)).includes(wanted),
        )}
        keyExtractor={({ value }) => String(value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        ListEmptyComponent={
          <Text centred colour="quiet">
            {t('common.noMatches')}
          </Text>
        }
        renderItem={({ item: { value, ...words } }) => (
          <ChoiceRow
            {...words}
            checked={value === selected}
            onPress={() => onChoose(value)}
          />
        )}
      />
    </>
  );
};

/** A dialog that is answered by picking one of the choices. */
export const choiceDialog = <Value,>(
  title: string,
  list: Omit<Props<Value>, 'onChoose'>,
): DialogSpec<Value> => ({
  title,
  scrollsItself: true,
  body: answer => <ChoiceList {...list} onChoose={answer} />,
});
