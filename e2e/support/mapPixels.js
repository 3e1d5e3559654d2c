/**
 * Resolves to the `count` and mean `y` of the map's pixels that have the colour `hexColor`.
 * The map is a canvas, so this is the only way to see what it draws.
 */
async function findMapPixels(page, hexColor) {
  const screenshot = await page.locator('.maplibregl-canvas:visible').screenshot();
  return page.evaluate(
    async ([base64, color]) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      const channels = color.match(/\w\w/g).map((pair) => parseInt(pair, 16));
      let count = 0;
      let ySum = 0;
      for (let offset = 0; offset < data.length; offset += 4) {
        if (channels.every((value, index) => data[offset + index] === value)) {
          count += 1;
          ySum += Math.floor(offset / 4 / image.width);
        }
      }
      return { count, y: ySum / count };
    },
    [screenshot.toString('base64'), hexColor],
  );
}

module.exports = { findMapPixels };
