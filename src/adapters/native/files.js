import ReactNativeBlobUtil from 'react-native-blob-util';

const FILE_SCHEME = 'file://';

export function convertPathToUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Writes a base64 `data:` URI to `path`, or moves the file of a `file:` URI there. */
export async function storeUri(uri, path) {
  if (uri.startsWith(FILE_SCHEME)) {
    await ReactNativeBlobUtil.fs.mv(decodeURIComponent(uri.slice(FILE_SCHEME.length)), path);
  } else {
    await ReactNativeBlobUtil.fs.writeFile(path, uri.slice(uri.indexOf(',') + 1), 'base64');
  }
}
