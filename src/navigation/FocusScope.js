import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/**
 * In a browser, a covered screen stays in the document. This keeps the keyboard focus out of it,
 * and returns the focus to the control that had it once the screen is uncovered.
 */
export function FocusScope({ children }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const focusedControlRef = useRef(null);

  useEffect(() => {
    if (isFocused) {
      focusedControlRef.current?.focus({ preventScroll: true });
    }
  }, [isFocused]);

  // On a phone, restoring the focus would open the keyboard.
  const focusHandlers = Platform.OS === 'web' && {
    onFocus(event) {
      focusedControlRef.current = event.target;
    },
    onBlur() {
      if (navigation.isFocused()) {
        focusedControlRef.current = null;
      }
    },
  };

  return (
    <View inert={!isFocused} style={styles.scope} {...focusHandlers}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ scope: { flex: 1 } });
