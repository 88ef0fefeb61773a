import {
  cleanName,
  cleanNote,
  distinctNames,
  fitsIn,
  searchKey,
} from '../../src/utils/text';

test('a name loses its spare spaces and invisible characters', () => {
  expect(cleanName('\ufeff Juniper \t Nail\u00a0Bar\0\u200b\n')).toBe(
    'Juniper Nail Bar',
  );
});

test('an accent is the same however the keyboard composed it', () => {
  expect(cleanName('Cafe\u0301')).toBe('Caf\u00e9');
});

test('the joiners that Hindi and Persian words need are kept', () => {
  expect(cleanName('क्\u200dष می\u200cروم')).toBe('क्\u200dष می\u200cروم');
});

test('half of a surrogate pair is dropped, and a whole one kept', () => {
  expect(cleanNote('\udfb7𠮷 \ud842')).toBe('𠮷');
});

test('a note keeps its lines', () => {
  expect(cleanNote(' One\r\n\r\nTwo\rThree ')).toBe('One\n\nTwo\nThree');
});

test('names match whatever their case and spacing, in any alphabet', () => {
  expect(
    distinctNames(['Élan Spa', ' éLAN  spa', 'Elan Spa', 'Баня', 'БАНЯ']),
  ).toEqual(['Élan Spa', 'Elan Spa', 'Баня']);
});

test('a search also ignores accents', () => {
  expect(searchKey('Café Señor')).toBe('cafe senor');
});

test('a character outside the basic plane counts as one', () => {
  expect([fitsIn('𠮷'.repeat(60), 60), fitsIn('𠮷'.repeat(61), 60)]).toEqual([
    true,
    false,
  ]);
});
