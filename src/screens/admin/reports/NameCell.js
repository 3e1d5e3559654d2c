import { StyleSheet, View } from 'react-native';

import { Avatar, Inline, TitleCell } from '../../../components/ui/index.js';

/** A site with its address, or a person with an avatar. */
export function NameCell({ row: { name, address } }) {
  return (
    <Inline gap="md">
      {address === undefined && <Avatar name={name} />}
      <View style={styles.texts}>
        <TitleCell title={name} subtitle={address} />
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({ texts: { flexShrink: 1 } });
