import { View } from 'react-native';

import { HEADER_HEIGHT, NAME_COLUMN_WIDTH } from './boardLayout.js';
import {
  GroupedList,
  Inline,
  Skeleton,
  SkeletonList,
  useIsWide,
} from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';

// The offset of each row's first block.
const ROW_INDENTS = ['0%', '12%', '5%', '18%', '2%', '9%', '15%', '4%'];

/** The loading state of the board, or of the phone's list. */
export function AgendaSkeleton() {
  const styles = useStyles();
  if (!useIsWide()) {
    return <SkeletonList rowCount={8} hasAvatar />;
  }
  return (
    <GroupedList accessible role="progressbar" aria-label="Loading">
      <View style={styles.header} />
      {ROW_INDENTS.map((indent) => (
        <Inline key={indent} style={styles.row}>
          <Inline style={styles.person}>
            <Skeleton width={32} height={32} style={styles.avatar} />
            <Skeleton width={104} />
          </Inline>
          <Inline gap="xl" style={styles.track}>
            <Skeleton width="18%" height={46} style={{ marginLeft: indent }} />
            <Skeleton width="24%" height={46} />
            <Skeleton width="18%" height={46} />
          </Inline>
        </Inline>
      ))}
    </GroupedList>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  header: { height: HEADER_HEIGHT, backgroundColor: colors.subtle },
  row: { height: 63 },
  person: { width: NAME_COLUMN_WIDTH, paddingLeft: 14 },
  avatar: { borderRadius: radius.round },
  track: { flex: 1 },
}));
