export function createAppleMapsUrl({ lat, lng }) {
  return `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`;
}

export function createGoogleMapsUrl({ lat, lng }) {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}
