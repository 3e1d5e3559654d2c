const DECIMAL = String.raw`(-?\d{1,3}(?:\.\d+)?)`;

// A link's pin comes before the centre of its view, which can be far from the place.
const LINK_PATTERNS = [
  String.raw`.*!3d${DECIMAL}!4d${DECIMAL}`,
  String.raw`[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${DECIMAL},[\s+]*${DECIMAL}`,
  String.raw`/(?:place|search)/${DECIMAL},[\s+]*${DECIMAL}`,
  String.raw`(?:^geo:|@|[?&](?:ll|cp|center)=)${DECIMAL}[,~]${DECIMAL}`,
  String.raw`#map=[\d.]+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern, 'i'));

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const COORDINATE_PATTERN = new RegExp(
  String.raw`^([-+NSEW]?)\s*(${NUMBER})\s*(?:°\s*(?:(${NUMBER})['′’]\s*(?:(${NUMBER})["″”])?)?)?\s*([NSEW]?)$`,
);
const PAIR_SEPARATORS = [/;/, /,\s+/, /,/, /\s+(?=[NSEW]\s*\d)/, /\s+(?=\d+°)/, /\s+/];

const FORMAT_ERROR = 'Enter coordinates like 51.4499, -2.5987, or paste a maps link';
const LINK_ERROR = 'This link has no coordinates in it. Open it, then copy the full address.';

/** Returns the text that `parsePosition` reads back, to about 10 cm. */
export function formatPosition({ lat, lng }) {
  return `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;
}

/**
 * Reads typed coordinates, or a link from Google Maps, Apple Maps, OpenStreetMap, Bing or Waze.
 *
 * @returns {{position: {lat: number, lng: number}, error?: undefined} | {error: string}}
 */
export function parsePosition(input) {
  const text = input.trim();
  if (text === '') {
    return { error: 'Choose a point on the map, or paste coordinates or a maps link' };
  }
  const isLink = /https?:\/\/|^geo:/i.test(text);
  const position = isLink ? findLinkPosition(text) : parseCoordinatePair(text);
  if (!position) {
    return { error: isLink ? LINK_ERROR : FORMAT_ERROR };
  }
  if (Math.abs(position.lat) > 90) {
    return { error: 'The latitude comes first, and is between -90 and 90' };
  }
  if (Math.abs(position.lng) > 180) {
    return { error: 'The longitude is between -180 and 180' };
  }
  return { position };
}

function findLinkPosition(link) {
  // Unlike decodeURIComponent, this cannot throw on a link that was cut short.
  const decodedLink = link.replace(/%([0-7][\da-f])/gi, (_, hex) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(decodedLink)).find(Boolean);
  return match && { lat: Number(match[1]), lng: Number(match[2]) };
}

function parseCoordinatePair(text) {
  const normalizedText = text.toUpperCase().replace(/[−–]/g, '-').replace(/[()]/g, '').trim();
  // "51,45" is one number with a decimal comma, not the position 51 N, 45 E.
  if (/^-?\d+,\d+$/.test(normalizedText)) {
    return undefined;
  }
  for (const separator of PAIR_SEPARATORS) {
    const coordinates = normalizedText.split(separator).map(parseCoordinate);
    if (coordinates.length === 2 && coordinates.every(Boolean)) {
      const [lat, lng] = coordinates[0].axis === 'lng' ? coordinates.reverse() : coordinates;
      return lat.axis === 'lng' || lng.axis === 'lat'
        ? undefined
        : { lat: lat.degrees, lng: lng.degrees };
    }
  }
  return undefined;
}

function parseCoordinate(text) {
  const match = COORDINATE_PATTERN.exec(text.trim());
  if (!match || (match[1] && match[5])) {
    return undefined;
  }
  const direction = match[1] || match[5];
  const [degrees, minutes, seconds] = match
    .slice(2, 5)
    .map((part = '0') => Number(part.replace(',', '.')));
  return {
    degrees: (/[-SW]/.test(direction) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600),
    axis: { N: 'lat', S: 'lat', E: 'lng', W: 'lng' }[direction],
  };
}
