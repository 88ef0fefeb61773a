import { test } from './support/appTest';
import { CARD_TOURS } from './support/cardTours';
import { TAB_TOURS } from './support/tabTours';

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe finds nothing in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });
    test.slow();

    for (const [name, tour] of Object.entries({
      ...CARD_TOURS,
      ...TAB_TOURS,
    })) {
      test(name, ({ app }) => tour(app));
    }
  });
}
