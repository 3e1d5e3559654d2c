import { Avatar } from './Avatar.js';
import { usePageContext } from './PageContext.js';
import { Touchable } from './Touchable.js';
import { createStyles } from '../../theme/index.js';

/** The avatar that opens Profile. It renders nothing where the sidebar has that link. */
export function AccountButton() {
  const styles = useStyles();
  const { account } = usePageContext();
  if (!account) {
    return null;
  }
  return (
    <Touchable
      aria-label="Profile"
      onPress={account.onPress}
      style={styles.button}
      activeStyle={styles.active}
    >
      <Avatar name={account.name} size={40} />
    </Touchable>
  );
}

const useStyles = createStyles(({ radius }) => ({
  button: { padding: 2, borderRadius: radius.round },
  active: { opacity: 0.75 },
}));
