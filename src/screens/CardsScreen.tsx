import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem } from 'react-native';
import BackupHint from '../components/backup/BackupHint';
import CardRow from '../components/cards/CardRow';
import Welcome from '../components/cards/Welcome';
import WorthSummary from '../components/cards/WorthSummary';
import EmptyState from '../components/EmptyState';
import Heading from '../components/Heading';
import Page, { PAGE_LIST } from '../components/Page';
import SearchBox from '../components/SearchBox';
import SectionTitle from '../components/SectionTitle';
import Tabs from '../components/Tabs';
import { useCardList } from '../hooks/useCardList';
import { useStack } from '../hooks/useStack';
import {
  CARD_FILTERS,
  type CardFilter,
  type CategoryHeading,
} from '../rules/cardList';
import { categoryName } from '../rules/categories';

type Item = CategoryHeading | string;

const keyOf = (item: Item) => (typeof item === 'string' ? item : item.key);

const renderItem: ListRenderItem<Item> = ({ item }) =>
  typeof item === 'string' ? (
    <CardRow cardId={item} />
  ) : (
    <SectionTitle title={categoryName(item)} />
  );

const CardsScreen = () => {
  const { t } = useTranslation();
  const stack = useStack();
  const [filter, setFilter] = useState<CardFilter>('active');
  const [search, setSearch] = useState('');
  const { items, hasCards } = useCardList(filter, search);

  const addCard = () => {
    // So that the new card is in the list on coming back.
    setFilter('active');
    setSearch('');
    stack.navigate('CardForm', {});
  };
  if (!hasCards) {
    return (
      <Page>
        <Welcome onAdd={addCard} />
      </Page>
    );
  }
  return (
    <Page action={{ icon: 'plus', label: t('cards.add'), onPress: addCard }}>
      <FlatList
        {...PAGE_LIST}
        data={items}
        keyExtractor={keyOf}
        renderItem={renderItem}
        ListHeaderComponent={
          <>
            <Heading title={t('tabs.Cards')} subtitle={t('app.tagline')} />
            <WorthSummary />
            <BackupHint />
            <SearchBox
              placeholder={t('cards.searchHint')}
              value={search}
              onChangeText={setSearch}
            />
            <Tabs
              keys={CARD_FILTERS}
              selected={filter}
              labelOf={each => t(`cards.filters.${each}`)}
              onSelect={setFilter}
            />
          </>
        }
        ListEmptyComponent={
          search ? (
            <EmptyState
              picture="search"
              title={t('common.noMatches')}
              hint={t('cards.noMatchesHint')}
            />
          ) : (
            <EmptyState
              picture="credit-card"
              title={t(`cards.empty.${filter}`)}
              hint={t(`cards.emptyHint.${filter}`)}
            />
          )
        }
      />
    </Page>
  );
};

export default CardsScreen;
