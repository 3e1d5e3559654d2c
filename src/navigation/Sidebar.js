import { useNavigation } from '@react-navigation/native';
import { Fragment, useCallback, useSyncExternalStore } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppUpdateBanner } from './AppUpdateBanner.js';
import { Avatar, Icon, Inline, ListRow, Logo, Text, Touchable } from '../components/ui/index.js';
import { ROUTES } from '../config/routes.js';
import { useAuth } from '../context/AuthContext.js';
import { createStyles } from '../theme/index.js';

const PROFILE_ROUTES = [ROUTES.Profile, ROUTES.ChangePassword, ROUTES.Privacy, ROUTES.Sync];

/** Returns Profile on its pages, and otherwise the tab that is open or beneath the pushed screens. */
function useCurrentLinkName(navigation) {
  const subscribe = useCallback(
    (listener) => navigation.addListener('state', listener),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    const routes = navigation.isReady() ? navigation.getRootState().routes : [];
    if (PROFILE_ROUTES.includes(routes.at(-1)?.name)) {
      return ROUTES.Profile;
    }
    const tabState = routes[0]?.state;
    return tabState ? tabState.routes[tabState.index ?? 0].name : undefined;
  });
}

function SidebarLink({ screen, isCurrent, onPress }) {
  const styles = useStyles();
  const color = isCurrent ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="link"
      aria-current={isCurrent ? 'page' : undefined}
      onPress={onPress}
      style={[styles.link, isCurrent && styles.currentLink]}
      activeStyle={isCurrent ? styles.currentLink : undefined}
    >
      <Icon name={screen.icon} size={18} color={color} />
      <Text variant="bodyStrong" color={color} style={styles.linkText}>
        {screen.title}
      </Text>
    </Touchable>
  );
}

export function Sidebar({ screens }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const { user, isAdmin } = useAuth();
  const currentName = useCurrentLinkName(navigation) ?? screens[0]?.name;

  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.sidebar, { paddingTop: top, paddingBottom: bottom }]}
    >
      <Inline style={styles.brand}>
        <Logo size={30} />
        <Text variant="heading" weight="bold">
          Daymark
        </Text>
      </Inline>
      <ScrollView contentContainerStyle={styles.links}>
        {screens.map((screen, index) => (
          <Fragment key={screen.name}>
            {screen.section !== screens[index - 1]?.section && (
              <Text variant="caption" weight="medium" color="caption" style={styles.section}>
                {screen.section}
              </Text>
            )}
            <SidebarLink
              screen={screen}
              isCurrent={screen.name === currentName}
              onPress={() => navigation.navigate(screen.name, undefined, { merge: true })}
            />
          </Fragment>
        ))}
      </ScrollView>
      <AppUpdateBanner style={styles.update} />
      <ListRow
        role="link"
        aria-label={`Profile: ${user.name}`}
        title={user.name}
        subtitle={isAdmin ? 'Admin' : 'Employee'}
        leading={<Avatar name={user.name} />}
        aria-current={currentName === ROUTES.Profile ? 'page' : undefined}
        isSelected={currentName === ROUTES.Profile}
        hasChevron={false}
        numberOfLines={1}
        onPress={() => navigation.navigate(ROUTES.Profile)}
        style={styles.account}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  sidebar: {
    width: sizes.sidebar,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.card,
  },
  brand: { gap: 10, paddingHorizontal: 22, paddingVertical: 18 },
  links: { paddingHorizontal: spacing.md },
  section: { padding: spacing.md, paddingBottom: 6 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  currentLink: { backgroundColor: colors.accentSoft },
  linkText: { flex: 1 },
  update: { margin: spacing.md },
  account: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
