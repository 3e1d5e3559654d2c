import { StyleSheet, View } from 'react-native';

import { Avatar, Inline, Text } from '../../../components/ui/index.js';

/** A site with its address, or a person with an avatar. */
export function NameCell({ row: { name, address } }) {
  return (
    <Inline gap="md">
      {address === undefined && <Avatar name={name} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        {Boolean(address) && (
          <Text variant="secondary" numberOfLines={1}>
            {address}
          </Text>
        )}
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({ texts: { flexShrink: 1 } });
