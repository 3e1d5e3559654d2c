import { pick } from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { documents } from './documents.js';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: {},
  pick: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, writeFile: jest.fn() },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('../common/convertToUri.js', () => ({
  convertToUri: async () => 'data:text/csv;base64,AAAA',
}));

test('a picked file without a type still gets one, which Android requires', async () => {
  pick.mockResolvedValue([{ uri: 'content://files/1', name: 'sites.csv', size: 20, type: null }]);
  expect((await documents.pickSpreadsheet()).formPart).toEqual({
    uri: 'content://files/1',
    name: 'sites.csv',
    type: 'application/octet-stream',
  });
});

test('cancelling the picker resolves to null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await documents.pickSpreadsheet()).toBeNull();
});

test('any other picker failure rejects', async () => {
  pick.mockRejectedValue(new Error('No presenter'));
  await expect(documents.pickSpreadsheet()).rejects.toThrow('No presenter');
});

test('a download is shared from the cache directory, whatever its name', async () => {
  await documents.save({ type: 'text/csv; charset=utf-8' }, '../Café 1/2.csv');
  expect(ReactNativeBlobUtil.fs.writeFile).toHaveBeenCalledWith(
    '/cache/..-Café 1-2.csv',
    'AAAA',
    'base64',
  );
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/..-Caf%C3%A9%201-2.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
