import { useLayoutEffect, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Icon } from './Icon.js';
import { Overlay } from './Overlay.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useIsWide } from './useIsWide.js';
import { useOverlayDismissal } from './useOverlayDismissal.js';
import { createStyles } from '../../theme/index.js';

const MIN_WIDTH = 260;
const MARGIN = 8;

/** Places the menu below the anchor, or above it when there is more room there. */
function getMenuPosition(anchor, window) {
  const width = Math.max(anchor.width, MIN_WIDTH);
  const fitsOnRight = anchor.x + width + MARGIN <= window.width;
  const left = Math.max(MARGIN, fitsOnRight ? anchor.x : anchor.x + anchor.width - width);
  const top = anchor.y + anchor.height + MARGIN / 2;
  const spaceBelow = window.height - top - MARGIN;
  return spaceBelow >= Math.min(anchor.y, 320)
    ? { left, width, top, maxHeight: spaceBelow }
    : { left, width, bottom: window.height - anchor.y + MARGIN / 2, maxHeight: anchor.y - MARGIN };
}

function Dropdown({ title, anchorRef, children, ...overlayProps }) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const [anchor, setAnchor] = useState(null);

  useLayoutEffect(() => {
    anchorRef.current?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
  }, [anchorRef, window]);

  // Off screen until the anchor is measured.
  const position = anchor ? getMenuPosition(anchor, window) : { left: window.width };
  return (
    <Overlay label={title} isDimmed={false} {...overlayProps}>
      <View style={[styles.dropdown, position]}>
        <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
      </View>
    </Overlay>
  );
}

function MenuItem({ label, description, icon, isDestructive, isSelected, ...touchableProps }) {
  const styles = useStyles();
  const activeColor = isDestructive ? 'danger' : 'text';
  const color = touchableProps.isDisabled ? 'caption' : activeColor;
  return (
    <Touchable
      role={isSelected === undefined ? 'menuitem' : 'radio'}
      aria-checked={isSelected}
      style={styles.item}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={isDestructive ? 'danger' : 'caption'} />}
      <View style={styles.texts}>
        <Text color={color}>{label}</Text>
        {Boolean(description) && <Text variant="secondary">{description}</Text>}
      </View>
      {isSelected && <Icon name="check" size={18} color="accent" />}
    </Touchable>
  );
}

/**
 * A dropdown at `anchorRef` on wide windows, otherwise a sheet. Mount it to open it.
 * @param {object} props
 * @param {{label: string, onPress: Function, description?: string, icon?: string,
 *   isDestructive?: boolean, isDisabled?: boolean, isSelected?: boolean}[]} props.items
 *   Falsy entries are skipped.
 */
export function Menu({ title, subtitle, anchorRef, items, onClose }) {
  const styles = useStyles();
  const isDropdown = useIsWide() && Boolean(anchorRef);
  const { dismissOverlay, onDismissed } = useOverlayDismissal();
  const visibleItems = items.filter(Boolean);
  const isChoice = visibleItems.some((item) => item.isSelected !== undefined);
  const list = (
    <View
      role={isChoice ? 'radiogroup' : 'menu'}
      aria-label={title}
      style={!isDropdown && styles.sheetList}
    >
      {visibleItems.map(({ onPress, ...item }, index) => (
        <MenuItem
          key={index}
          {...item}
          onPress={() =>
            dismissOverlay(() => {
              onClose();
              onPress();
            })
          }
        />
      ))}
    </View>
  );
  return isDropdown ? (
    <Dropdown title={title} anchorRef={anchorRef} onClose={onClose} onDismissed={onDismissed}>
      {list}
    </Dropdown>
  ) : (
    <Sheet title={title} subtitle={subtitle} onClose={onClose} onDismissed={onDismissed}>
      {list}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, sizes, spacing }) => ({
  dropdown: {
    position: 'absolute',
    padding: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  sheetList: { marginHorizontal: -spacing.md },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: spacing.sm,
  },
  texts: { flex: 1 },
}));
