// The browser's `react-native-svg`. These elements take the same props in the DOM, and the library's
// own web build would add 9 kB gzip, mostly parsers for transforms, to the first bundle.
export const Path = 'path';
export const Rect = 'rect';
export default 'svg';
