import { useState } from 'react';
import { View } from 'react-native';

import { ImportPage } from './ImportPage.js';
import {
  Banner,
  Button,
  Card,
  GroupedList,
  Inline,
  Section,
  SelectField,
  Text,
  useFontScale,
} from '../../../components/ui/index.js';
import {
  assignColumnField,
  formatColumnLetters,
  IMPORT_FIELD_LABELS,
} from '../../../domain/siteImport.js';
import { useTemplates } from '../../../hooks/templates.js';
import { createStyles } from '../../../theme/index.js';
import { formatCount, joinDetails } from '../../../utils/format.js';

const MIN_TEXT_WIDTH = 110;
const FIELD_OPTIONS = [
  { value: null, label: 'Don’t import' },
  ...Object.entries(IMPORT_FIELD_LABELS).map(([value, label]) => ({ value, label })),
];

function ColumnRow({ column, index, field, onChange }) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const title = column.header || `Column ${formatColumnLetters(index)}`;
  return (
    <Inline shouldWrap gap="md" style={styles.row}>
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="bodyStrong" color={field ? 'text' : 'caption'} numberOfLines={1}>
          {title}
        </Text>
        <Text variant="secondary" color="caption" numberOfLines={1}>
          {joinDetails(...column.samples) || 'Empty'}
        </Text>
      </View>
      <SelectField
        isCompact
        isLabelHidden
        label={`Import ${title} as`}
        options={FIELD_OPTIONS}
        value={field}
        onChange={onChange}
        style={styles.select}
      />
    </Inline>
  );
}

function TemplateField({ templateId, onChange }) {
  const templates = useTemplates().data?.items;
  if (templates?.length === 0) {
    return (
      <Banner
        tone="warning"
        title="Weekly visits need a checklist."
        message="Create one under Checklists first."
      />
    );
  }
  return (
    <Card>
      <SelectField
        label="Checklist for the weekly visits"
        hint="Used for every row that doesn’t name its own."
        options={(templates ?? []).map(({ id, name }) => ({ value: id, label: name }))}
        value={templateId ?? templates?.find((template) => template.isDefault)?.id}
        onChange={onChange}
      />
    </Card>
  );
}

export function ColumnsStep({ file, preview, options, onOptionsChange, onContinue, onBack }) {
  // The columns never change for one file, and must stay on screen when a later preview fails.
  const [{ columns, rowCount }] = useState(preview.data);
  const columnFields = options.columnFields ?? columns.map((column) => column.field);
  const missingLabels = (preview.data?.missingFields ?? []).map(
    (name) => IMPORT_FIELD_LABELS[name],
  );
  const changeOptions = (changes) => onOptionsChange({ ...options, columnFields, ...changes });

  function renderNote() {
    if (preview.isError) {
      return (
        <Banner
          tone="danger"
          message={preview.error.message}
          actionLabel="Retry"
          onAction={() => preview.refetch()}
        />
      );
    }
    return (
      missingLabels.length > 0 && (
        <Banner tone="warning" title="Choose a column for:" message={missingLabels.join(', ')} />
      )
    );
  }

  return (
    <ImportPage
      step={2}
      file={file}
      footerNote={renderNote()}
      footer={
        <>
          <Button label="Change file" variant="secondary" shouldGrowOnPhone onPress={onBack} />
          <Button
            label="Continue"
            shouldGrowOnPhone
            isLoading={preview.isFetching}
            isDisabled={preview.isError || missingLabels.length > 0}
            onPress={onContinue}
          />
        </>
      }
    >
      <Text color="textSecondary">
        Check what each column holds. The address can come from several columns.
      </Text>
      {columnFields.includes('person') && (
        <TemplateField
          templateId={options.templateId}
          onChange={(templateId) => changeOptions({ templateId })}
        />
      )}
      <Section title="Columns" detail={formatCount(rowCount, 'row')}>
        <GroupedList>
          {columns.map((column, index) => (
            <ColumnRow
              key={index}
              column={column}
              index={index}
              field={columnFields[index]}
              onChange={(field) =>
                changeOptions({ columnFields: assignColumnField(columnFields, index, field) })
              }
            />
          ))}
        </GroupedList>
      </Section>
    </ImportPage>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  texts: { flexGrow: 3, flexShrink: 1 },
  select: { flexGrow: 1, flexBasis: 160 },
}));
