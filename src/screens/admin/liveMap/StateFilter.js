import { LIVE_STATES } from '../../../components/team/liveLabels.js';
import { ChoiceChips, useIsWide } from '../../../components/ui/index.js';
import { getLiveState } from '../../../domain/liveLocations.js';
import { createStyles } from '../../../theme/index.js';

/** Returns the live state that a URL parameter names, or undefined for all states. */
export function parseStateFilter(parameter) {
  return Object.keys(LIVE_STATES).find((state) => state === parameter);
}

export function StateFilter({ positions, serverNow, value, onChange }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const states = positions.map((position) => getLiveState(position, serverNow));
  const stateOptions = Object.entries(LIVE_STATES).map(([state, { label }]) => ({
    value: state,
    label,
    count: states.filter((positionState) => positionState === state).length,
  }));

  return (
    <ChoiceChips
      label="Show people"
      options={[{ value: undefined, label: 'All', count: positions.length }, ...stateOptions]}
      value={value}
      onChange={onChange}
      isScrollable={!isWide}
      style={styles.chips}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chips: { paddingHorizontal: spacing.lg },
}));
