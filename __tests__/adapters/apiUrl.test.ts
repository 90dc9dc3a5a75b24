import { parseApiUrl } from '@/adapters/apiUrl';

it('accepts an https URL in a release and removes its trailing slash', () => {
  expect(parseApiUrl('https://bank.example/api/', false)).toBe('https://bank.example/api');
});

it.each(['http://bank.example', 'bank.example', 'https://', '', undefined])(
  'rejects %p in a release',
  (value) => {
    expect(() => parseApiUrl(value, false)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
  },
);

it('accepts an http URL in a development build', () => {
  expect(parseApiUrl('http://192.168.1.20:8000', true)).toBe('http://192.168.1.20:8000');
});
