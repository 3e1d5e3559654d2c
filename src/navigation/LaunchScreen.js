import { View } from 'react-native';

import { Logo } from '../components/ui/index.js';
import { createStyles } from '../theme/index.js';

/** Continues the splash screen while the saved session is read. */
export function LaunchScreen() {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Logo size={72} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
