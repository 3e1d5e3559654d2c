// Marker fills keep a 4.5:1 contrast with their white label, so both schemes share them.
const fills = {
  accent: '#4F46E5',
  info: '#1570EF',
  success: '#067647',
  warning: '#B54708',
  danger: '#D92D20',
  neutral: '#667085',
  strong: '#344054',
};

const markerColors = { fills, label: '#FFFFFF', outline: '#FFFFFF', shadow: '#101828' };

const lightMapColors = { ...markerColors, background: '#EDEFF3', strokes: fills };

const darkMapColors = {
  ...markerColors,
  background: '#1A202C',
  strokes: {
    accent: '#A5B4FC',
    info: '#84CAFF',
    success: '#75E0A7',
    warning: '#FEC84B',
    danger: '#FDA29B',
    neutral: '#98A2B3',
    strong: '#CECFD2',
  },
};

export function getMapColors(isDark) {
  return isDark ? darkMapColors : lightMapColors;
}
