import { SectionList } from 'react-native';

import { TaskRow } from './TaskRow.js';
import {
  createPagingProps,
  GroupedListCell,
  SectionHeader,
  usePullToRefresh,
} from '../../../components/ui/index.js';
import { createStyles } from '../../../theme/index.js';

/**
 * @param {object} props
 * @param {{key: string, title: string, count?: number, data: object[], placeholder?: any}[]}
 *   props.sections A section's `placeholder` shows while it has no tasks.
 * @param {object} [props.pagedQuery] The infinite query whose next page loads near the end.
 */
export function TaskList({ sections, pagedQuery, onRefresh, ...rowProps }) {
  const styles = useStyles();
  return (
    <SectionList
      sections={sections}
      style={styles.list}
      contentContainerStyle={styles.content}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      initialNumToRender={20}
      windowSize={3}
      renderSectionHeader={({ section }) => (
        <SectionHeader
          title={section.title}
          detail={section.count}
          style={section.key !== sections[0].key && styles.laterHeader}
        />
      )}
      renderSectionFooter={({ section }) =>
        section.data.length === 0 ? section.placeholder : null
      }
      renderItem={({ item, index, section }) => (
        <GroupedListCell index={index} rowCount={section.data.length}>
          <TaskRow task={item} {...rowProps} />
        </GroupedListCell>
      )}
      {...usePullToRefresh(onRefresh)}
      {...createPagingProps(pagedQuery)}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flex: 1 },
  content: { paddingBottom: spacing.xl },
  laterHeader: { marginTop: spacing.md },
}));
