import {
  groupedByCategory,
  namesInUse,
  searchCards,
} from '../../src/rules/cardList';
import { categoryName } from '../../src/rules/categories';
import { findSpecialists } from '../../src/store/lookups';
import { selectCards } from '../../src/store/selectors';
import { SINCE_JANUARY, visitOn } from '../store/actions';
import { startApp } from '../support/app';
import { addCard } from '../support/builders';

const startWithCards = async () => {
  const app = await startApp();
  await addCard(app, { storeName: 'Wash', category: 'other' });
  await addCard(app, {
    storeName: 'Zen',
    category: 'other',
    customCategory: 'hot  YOGA',
  });
  await addCard(app, {
    storeName: 'Élan',
    category: 'other',
    customCategory: 'Hot yoga',
  });
  await addCard(app, {
    storeName: 'Peak',
    category: 'gym',
    memberNumber: 'A-1042',
  });
  await addCard(app, {
    storeName: 'atlas',
    serviceName: 'Climbing',
    category: 'gym',
  });
  return app;
};

test('cards are grouped by category, custom ones apart, and sorted as in a dictionary', async () => {
  const app = await startWithCards();
  const lines = groupedByCategory(selectCards(app.state())).map(line =>
    typeof line === 'string'
      ? app.card(line).storeName
      : `${categoryName(line)}:`,
  );
  expect(lines.join(' ')).toBe(
    'Gym: atlas Peak Hot yoga: Élan Zen Other: Wash',
  );
});

test('a search finds every word among the names, the category and the member number', async () => {
  const cards = selectCards((await startWithCards()).state());
  const found = (search: string) =>
    searchCards(cards, search).map(card => card.storeName);
  expect(found('ELAN')).toEqual(['Élan']);
  expect(found(' climb  gym')).toEqual(['atlas']);
  expect(found('1042')).toEqual(['Peak']);
  expect(found('.*')).toEqual([]);
  expect(found(' ')).toHaveLength(5);
});

test('stores and their specialists are suggested once each, the latest first', async () => {
  const app = await startApp();
  const visits = [
    ['juniper', '2027-01-01', 'mia'],
    ['Peak', '2027-01-02', 'Sam'],
    ['JUNIPER', '2027-01-03', 'Ana'],
    ['Juniper', '2027-01-04', 'Mia'],
  ] as const;
  for (const [storeName, day, specialist] of visits) {
    app.device.controls.clock.advance(1);
    await visitOn(
      app,
      await addCard(app, { ...SINCE_JANUARY, storeName }),
      [day],
      { specialist },
    );
  }
  expect(namesInUse(selectCards(app.state()), 'storeName')).toEqual([
    'Juniper',
    'Peak',
  ]);
  expect(await app.run(findSpecialists(' juniper'))).toEqual(['Mia', 'Ana']);
});
