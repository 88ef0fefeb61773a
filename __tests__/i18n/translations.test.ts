import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { speak, translatorFor } from '../../src/i18n';
import en from '../../src/i18n/en';
import es from '../../src/i18n/es';
import hi from '../../src/i18n/hi';
import zh from '../../src/i18n/zh';
import { forecastText } from '../../src/rules/cardWording';
import { forecastOf } from '../../src/rules/forecast';
import { wantedNotifications } from '../../src/rules/notificationPlan';
import { FIELDS, labelIn, readHeading } from '../../src/sheets/fields';
import { setPreferences } from '../../src/store/preferences';
import { visitOn } from '../store/actions';
import { startApp } from '../support/app';
import { addCard } from '../support/builders';

const flatten = (texts: object, prefix = ''): [string, string][] =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value] as [string, string]]
      : flatten(value, `${prefix}${key}.`),
  );

const ENGLISH = new Map(flatten(en));
const stemOf = (key: string) => key.replace(/_[a-z]+$/, '');
const placeholdersIn = (text = '') => text.match(/{+[^}]*}*/g)?.sort() ?? [];

test('the source uses every English key', () => {
  const root = join(__dirname, '../../src');
  const source = readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter(file => /\.tsx?$/.test(file) && !/^i18n.\w\w[\\/]/.test(file))
    .map(file => readFileSync(join(root, file), 'utf8'))
    .join('\n');
  const words = new Set(source.match(/\w+/g));
  // `fields.${name}` stands for each key whose last part the source names somewhere.
  const templates = Array.from(
    source.matchAll(/`((?:\w+\.)+)\$\{[^}]+\}([.\w]*)`/g),
    ([, start, end]) => new RegExp(`^${start}(\\w+)${end}$`),
  );
  const isUsed = (key: string) =>
    source.includes(`'${key}'`) ||
    templates.some(template => words.has(template.exec(key)?.[1] ?? ''));

  const keys = Array.from(ENGLISH.keys(), stemOf);
  expect(keys.filter(key => !isUsed(key))).toEqual([]);
});

const EXAMPLES = [
  {
    language: 'zh',
    texts: zh,
    currency: 'CNY',
    plurals: [
      '已导入 0 张卡',
      '已导入 1 张卡',
      '已导入 2 张卡',
      '已导入 1,000,000 张卡',
    ],
    day: '2028年1月1日',
    time: '3月14日 周日 下午5:05',
    money: '¥125,000.50',
    forecast:
      '按目前的节奏，到6月30日还会剩 5 次（¥136.36）。每 13 天去一次就能用完。',
    alert: {
      title: 'Luna的Pilates还有 30 天到期',
      body: '剩余 9 次 · 有效期至6月30日',
    },
  },
  {
    language: 'es',
    texts: es,
    currency: 'USD',
    plurals: [
      '0 tarjetas importadas',
      '1 tarjeta importada',
      '2 tarjetas importadas',
      '1.000.000 de tarjetas importadas',
    ],
    day: '1 de enero de 2028',
    time: 'dom. 14 mar., 5:05 pm',
    money: '$125,000.50',
    forecast:
      'A tu ritmo, el 30 de junio te sobrarán 5 visitas ($136.36). Ve cada 13 días para usarlas todas.',
    alert: {
      title: 'Pilates en Luna: vence en 30 días',
      body: 'Quedan 9 visitas · Válida hasta el 30 de junio',
    },
  },
  {
    language: 'hi',
    texts: hi,
    currency: 'INR',
    plurals: [
      '0 कार्ड इंपोर्ट हुआ',
      '1 कार्ड इंपोर्ट हुआ',
      '2 कार्ड इंपोर्ट हुए',
      '10,00,000 कार्ड इंपोर्ट हुए',
    ],
    day: '1 जनवरी 2028',
    time: 'रवि, 14 मार्च, शाम 5:05',
    money: '₹1,25,000.50',
    forecast:
      'इस रफ़्तार से 30 जून को 5 विज़िट (₹136.36) बची रह जाएँगी। सभी इस्तेमाल करने के लिए हर 13 दिन में जाएँ।',
    alert: {
      title: 'Luna का Pilates कार्ड 30 दिनों में एक्सपायर होगा',
      body: '9 विज़िट बाकी · 30 जून तक मान्य',
    },
  },
] as const;

describe.each(EXAMPLES)(
  '$language',
  ({ language, texts, currency, ...expected }) => {
    const translated = new Map(flatten(texts));

    const startSpeaking = async () => {
      const app = await startApp();
      await app.run(setPreferences({ language }));
      return app;
    };
    afterEach(() => speak('en'));

    test('has the English keys, with its own plural forms', () => {
      const forms = new Intl.PluralRules(language).resolvedOptions()
        .pluralCategories;
      const keys = [...ENGLISH.keys()].flatMap(key =>
        key === stemOf(key) ? key : forms.map(form => `${stemOf(key)}_${form}`),
      );
      expect([...translated.keys()].sort()).toEqual([...new Set(keys)].sort());
    });

    test('has the English placeholders, and no empty text', () => {
      const wrong = [...translated].filter(([key, text]) => {
        const english = ENGLISH.get(key) ?? ENGLISH.get(`${stemOf(key)}_other`);
        return (
          !text.trim() ||
          `${placeholdersIn(text)}` !== `${placeholdersIn(english)}`
        );
      });
      expect(wrong).toEqual([]);
    });

    test('gives each spreadsheet column a name of its own', () => {
      const labels = FIELDS.map(field =>
        labelIn(translatorFor(language), field),
      );
      expect(labels.map(label => readHeading(label).field)).toEqual(FIELDS);
    });

    test('counts none, one, two and a million', () => {
      const t = translatorFor(language);
      expect(
        [0, 1, 2, 1e6].map(count => t('sheets.imported', { count })),
      ).toEqual(expected.plurals);
    });

    test('writes a date, a time and money', async () => {
      const format = (await startSpeaking()).format();
      expect(format.day('2028-01-01')).toBe(expected.day);
      expect(format.dayAndTime({ day: '2027-03-14', time: '17:05' })).toBe(
        expected.time,
      );
      expect(format.money(12500050, currency)).toBe(expected.money);
    });

    test('words a forecast and an expiry alert', async () => {
      const app = await startSpeaking();
      const id = await addCard(app, {
        storeName: 'Luna',
        serviceName: 'Pilates',
        currency,
        bonusVisits: '1',
        openedAt: '2027-01-01',
        expiresAt: '2027-06-30',
      });
      await visitOn(app, id, ['2027-01-01', '2027-02-10']);
      const [card, now, format] = [app.card(id), app.now(), app.format()];
      const { settings } = app.state();

      const forecast = forecastOf(card, now.today)!;
      expect(forecastText(card, forecast, format)).toBe(expected.forecast);
      const plan = { cards: [card], bookings: [], settings, now, format };
      expect(wantedNotifications(plan)[0]).toMatchObject(expected.alert);
    });
  },
);
