import { useTheme } from '../../theme/index.js';

/** Resolves the name of a tone (`danger`) or of a theme colour (`textSecondary`). */
export function useForegroundColor(name) {
  const { colors, tones } = useTheme();
  return tones[name]?.text ?? colors[name] ?? name;
}
