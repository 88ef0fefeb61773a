import { searchCards } from '../../src/rules/cardList';
import { findSpecialists } from '../../src/store/lookups';
import { selectCards } from '../../src/store/selectors';
import { startApp } from '../support/app';
import { addCard, book, logVisit } from '../support/builders';
import { addHabitCard, editCard, editVisit } from './actions';
import { notifications, statement, stats, timeline } from './readings';

describe.each([
  '=1+1',
  "O'Neil; --",
  '<b>{{x}}</b>',
  '{{store}} {{count}}',
  '$t(common.save) $& $1',
  '100% _ ? \\ "',
  '{"a":[1]}',
  '007',
  'null',
  '__proto__',
  '美甲 𠮷 سبا',
])('the text %j', text => {
  test('is stored, found and counted as typed', async () => {
    const app = await startApp();
    await addCard(app);
    const typed = {
      storeName: text,
      serviceName: text,
      customCategory: text,
      memberNumber: text,
      note: text,
    };
    const id = await addCard(app, { ...typed, category: 'other' });
    await editVisit(
      app,
      await logVisit(app, id, { specialist: text, notes: text }),
      {},
    );
    await editCard(app, id, {});
    await app.restart();

    expect(searchCards(selectCards(app.state()), text)).toMatchObject([
      { ...typed, lastVisit: { specialist: text } },
    ]);
    expect((await timeline(app, id))[0]).toMatchObject({
      specialist: text,
      note: text,
    });
    expect(await app.run(findSpecialists(text))).toEqual([text]);
    expect((await stats(app)).visitsByCategory).toMatchObject([
      { customCategory: text, total: 1 },
    ]);
  });

  test('is plain text in notifications and the statement', async () => {
    const app = await startApp();
    const id = await addHabitCard(app, {
      storeName: `A ${text}`,
      serviceName: `B ${text}`,
      expiresAt: '2027-03-30',
    });
    const names = `B ${text} at A ${text}`;
    expect(notifications(app).map(({ title }) => title)).toEqual([
      `Time to book ${names}?`,
      `${names} ends in 7 days`,
    ]);
    await book(app, id, { specialist: text });
    expect(notifications(app)[0]).toMatchObject({
      title: names,
      body: expect.stringContaining(text),
    });
    expect((await statement(app, id))[0]).toBe(`Statement: ${names}`);
  });
});

test('a pasted NUL does not cut a note short', async () => {
  const app = await startApp();
  const id = await addCard(app);
  await editCard(app, id, { note: 'Said "hi",\0\nthen left' });
  expect(app.card(id).note).toBe('Said "hi",\nthen left');
});
