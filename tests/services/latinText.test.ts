import { isLatinText, normalizeText } from '../../src/services/latinText';

test.each(['', 'Café Łódź – 50% €', '“It’s” & №1', 'Tiếng Việt', 'Cafe\u0301'])(
  'accepts %j',
  (text) => {
    expect(isLatinText(text)).toBe(true);
  },
);

test.each(['Привет', 'Hello мир', 'Ελλάδα', '你好', 'مرحبا'])('refuses %j', (text) => {
  expect(isLatinText(text)).toBe(false);
});

test('composes accents and collapses white space', () => {
  expect(normalizeText('  Cafe\u0301\n noir ')).toBe('Café noir');
});
