import { readServerAddress } from './serverAddress';

test.each([
  [' Pests.Example.com ', 'https://pests.example.com'],
  ['HTTPS://pests.example.com:8443/', 'https://pests.example.com:8443'],
  ['https://example.com/Pests/api/v1', 'https://example.com/Pests'],
  ['https://pests.example.com/sign-in', 'https://pests.example.com'],
])('%s is read as %s', (typed, url) => {
  expect(readServerAddress(typed, true)).toEqual({ url });
});

test.each(['', 'two words', 'ftp://example.com', 'name@example.com'])(
  '"%s" is not an address',
  typed => {
    expect(readServerAddress(typed, false)).toEqual({ problem: 'malformed' });
  },
);

test('plain HTTP is only for development builds', () => {
  expect(readServerAddress('http://localhost:4000', true)).toEqual({
    problem: 'insecure',
  });
  expect(readServerAddress('http://localhost:4000', false)).toEqual({
    url: 'http://localhost:4000',
  });
});
