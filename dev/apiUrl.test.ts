import { getDevApiUrl } from './apiUrl';

test.each([
  ['http://localhost:8081', 'http://localhost:8000'],
  ['http://10.0.2.2:8081', 'http://10.0.2.2:8000'],
  ['http://192.168.1.20:8081', 'http://192.168.1.20:8000'],
  ['http://[fd00::20]:8081', 'http://[fd00::20]:8000'],
  ['http://laptop.local', 'http://laptop.local:8000'],
])('a bundle from %s uses the API at %s', (metroUrl, expected) => {
  const bundleUrl = `${metroUrl}/dev/index.bundle?platform=ios&dev=true`;

  expect(getDevApiUrl(bundleUrl)).toBe(expected);
});

test.each(['file:///Atino.app/main.jsbundle', 'assets://index.android.bundle'])(
  'the embedded bundle %s uses the API on localhost',
  bundleUrl => {
    expect(getDevApiUrl(bundleUrl)).toBe('http://localhost:8000');
  },
);
