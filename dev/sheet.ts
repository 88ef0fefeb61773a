// Prints a sheet's cards as JSON, or its problems with a failing status.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { t } from '../src/i18n';
import { createFormat } from '../src/i18n/format';
import { DATE_ORDERS } from '../src/sheets/dates';
import { previewOf } from '../src/sheets/preview';
import { readTable } from '../src/sheets/table';
import { dayAt } from '../src/utils/days';

const USAGE = `Usage: npm run -s sheet -- FILE [--locale en-US] [--currency USD] [--dateOrder ${DATE_ORDERS.join('|')}] [--decimalMark .|,]`;

const main = async () => {
  const text = { type: 'string' } as const;
  const {
    values,
    positionals: [file],
  } = parseArgs({
    allowPositionals: true,
    options: {
      locale: text,
      currency: text,
      dateOrder: text,
      decimalMark: text,
    },
  });
  const { data: choices } = z
    .object({ dateOrder: z.enum(DATE_ORDERS), decimalMark: z.enum(['.', ',']) })
    .partial()
    .safeParse(values);
  if (!file || !choices) throw new Error(USAGE);

  const today = dayAt(Date.now(), -new Date().getTimezoneOffset());
  const table = readTable(
    readFileSync(resolve(process.env.INIT_CWD ?? '', file)),
  );
  const preview = await previewOf(table, choices, {
    format: createFormat(
      'en',
      values.locale ?? 'en-US',
      true,
      today.slice(0, 4),
    ),
    today,
    currency: values.currency ?? 'USD',
    cards: [],
    breathe: async () => {},
  });

  for (const { field, heading, index } of table.columns) {
    if (!field) console.error(`Column ${index + 1} “${heading}” is left out.`);
  }
  const problems = [
    ...preview.columnProblems,
    ...(['dateOrder', 'decimalMark'] as const).flatMap(topic => {
      const question = preview.questions[topic];
      if (!question || choices[topic]) return [];
      const flags = question.answers.map(
        ({ answer }) => `--${topic} ${answer}`,
      );
      return `${t(`sheets.questions.${topic}`, { ...question })} Pass ${flags.join(' or ')}`;
    }),
    ...preview.badRows.flatMap(({ line, reasons }) =>
      reasons.map(reason => `Line ${line}: ${reason}`),
    ),
  ];
  if (problems.length > 0) throw new Error(problems.join('\n'));

  const cards = preview.cards.map(
    ({ card, opening: { day, ...bought }, alreadyUsed, archived }) => ({
      ...card,
      ...bought,
      alreadyUsed,
      archived,
    }),
  );
  console.log(JSON.stringify(cards, null, 2));
};

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
