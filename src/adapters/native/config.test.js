import Config from 'react-native-config';

import { getConfiguredApiBaseUrl } from './config.js';

jest.mock('react-native-config', () => ({}));

test.each(['https://daymark.example.com', 'https://daymark.example.com/'])(
  'the API of %s is at /api',
  (serverUrl) => {
    Config.DAYMARK_URL = serverUrl;
    expect(getConfiguredApiBaseUrl()).toBe('https://daymark.example.com/api');
  },
);

test.each([undefined, '', 'http://daymark.example.com', 'https://daymark.example.com/api'])(
  'the address %p is refused',
  (serverUrl) => {
    Config.DAYMARK_URL = serverUrl;
    expect(getConfiguredApiBaseUrl).toThrow('DAYMARK_URL');
  },
);
