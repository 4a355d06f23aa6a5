import { isWebUrl, requireHttpsUrl } from '../../src/services/urls';

test('the production app accepts an HTTPS address', () => {
  expect(requireHttpsUrl('API_URL', 'https://search.example/v1')).toBe('https://search.example/v1');
});

test.each(['http://search.example', 'search.example', '', undefined])(
  'the production app refuses the address %j and names the setting',
  (value) => {
    expect(() => requireHttpsUrl('API_URL', value)).toThrow('API_URL must be an https URL');
  },
);

test.each([
  ['https://fonts.google.com/specimen/Oleo+Script', true],
  ['http://foundry.example', true],
  ['javascript:alert(1)', false],
  ['intent://foundry.example', false],
  ['file:///fonts', false],
  ['', false],
])('isWebUrl(%j) is %j', (value, expected) => {
  expect(isWebUrl(value)).toBe(expected);
});
