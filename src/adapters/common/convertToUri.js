/** Reads `blob` into a `data:` URI. Browsers and React Native both provide FileReader. */
export function convertToUri(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
