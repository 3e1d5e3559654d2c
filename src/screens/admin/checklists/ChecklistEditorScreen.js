import { useDeferredValue, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, View } from 'react-native';

import { OfflineBanner } from '../../../components/sync/OfflineBanner.js';
import {
  Banner,
  Button,
  DetailPage,
  IconButton,
  QueryView,
  SegmentedControl,
  showToast,
  useIsWide,
  useLeaveGuard,
} from '../../../components/ui/index.js';
import { buildItem } from '../../../domain/templateForm.js';
import { useSaveTemplate, useTemplate } from '../../../hooks/templates.js';
import { createStyles } from '../../../theme/index.js';
import { joinDetails } from '../../../utils/format.js';
import { createId } from '../../../utils/ids.js';
import { isStaleRecordError, SaveErrorBanner } from '../SaveErrorBanner.js';
import { ChecklistPreview, PhoneFrame } from './ChecklistPreview.js';
import { TemplateFields } from './TemplateFields.js';
import { useTemplateForm } from './useTemplateForm.js';
import { VersionHistorySheet } from './VersionHistorySheet.js';
import { SplitFormSkeleton } from '../Skeletons.js';

const VIEW_OPTIONS = [
  { value: false, label: 'Edit' },
  { value: true, label: 'Preview' },
];

function LivePreview({ control, selectedId, hasFrame }) {
  const [name, itemValues] = useWatch({ control, name: ['name', 'items'] });
  // Deferred, so that typing never waits for the preview to render.
  const deferredValues = useDeferredValue(itemValues);
  const items = useMemo(() => deferredValues.map(buildItem), [deferredValues]);
  const preview = <ChecklistPreview items={items} selectedId={selectedId} />;
  return hasFrame ? <PhoneFrame title={name.trim() || 'Checklist'}>{preview}</PhoneFrame> : preview;
}

/** Edits `template`, or creates one that starts from `initialContent`. */
function ChecklistEditor({ template, initialContent, onDone }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const saveTemplate = useSaveTemplate();
  const editor = useTemplateForm(initialContent);
  const { control, formState } = editor.form;
  const allowLeave = useLeaveGuard(formState.isDirty);
  const [newTemplateId] = useState(createId);
  const [originalUpdatedAt] = useState(template?.updatedAt);
  const [isPreviewShown, setIsPreviewShown] = useState(false);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const isStale = isStaleRecordError(saveTemplate.error);

  function saveContent(content) {
    const updatedAt = isStale ? template.updatedAt : originalUpdatedAt;
    saveTemplate.mutate(
      { id: template?.id ?? newTemplateId, updatedAt, ...content },
      {
        onSuccess({ name, version }) {
          showToast({
            message: template ? `${name} saved as version ${version}` : `${name} created`,
          });
          allowLeave();
          onDone();
        },
      },
    );
  }

  function loadVersion(version) {
    editor.loadVersion(version);
    setIsHistoryOpen(false);
    showToast({
      tone: 'info',
      message: `Version ${version.version} is in the editor. Save to use it.`,
    });
  }

  const historyProps = {
    label: 'Version history',
    icon: 'clock',
    onPress: () => setIsHistoryOpen(true),
  };

  return (
    <DetailPage
      title={template?.name ?? 'New checklist'}
      subtitle={
        template && joinDetails(`Version ${template.version}`, template.archivedAt && 'Archived')
      }
      width="wide"
      isScrollable={false}
      isPadded={false}
      actions={
        template &&
        (isWide ? (
          <Button variant="secondary" {...historyProps} />
        ) : (
          <IconButton {...historyProps} />
        ))
      }
      header={
        !isWide && (
          <SegmentedControl
            label="View"
            options={VIEW_OPTIONS}
            value={isPreviewShown}
            onChange={setIsPreviewShown}
          />
        )
      }
      footerNote={
        saveTemplate.error && (
          <SaveErrorBanner
            error={saveTemplate.error}
            staleMessage="Someone else has just changed this checklist. Save again to make yours the newest version; theirs stays in the history."
          />
        )
      }
      footer={
        <>
          {isWide && <Button label="Cancel" variant="secondary" onPress={onDone} />}
          <Button
            label="Save checklist"
            shouldGrowOnPhone
            isLoading={saveTemplate.isPending}
            onPress={() => editor.submit(saveContent, () => setIsPreviewShown(false))}
          />
        </>
      }
    >
      <View style={styles.columns}>
        {(isWide || !isPreviewShown) && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.fields, isWide && styles.wideFields]}
            style={styles.fieldsColumn}
          >
            <OfflineBanner requiresConnection />
            {template && (
              <Banner
                title="Visits already planned keep their version."
                message={`Your changes become version ${template.version + 1}, for visits planned from now on.`}
              />
            )}
            <TemplateFields editor={editor} />
          </ScrollView>
        )}
        {(isWide || isPreviewShown) && (
          <LivePreview control={control} selectedId={editor.expandedId} hasFrame={isWide} />
        )}
      </View>
      {isHistoryOpen && (
        <VersionHistorySheet
          template={template}
          onUseVersion={loadVersion}
          onClose={() => setIsHistoryOpen(false)}
        />
      )}
    </DetailPage>
  );
}

export function ChecklistEditorScreen({ navigation, route }) {
  const { templateId, copyOfId } = route.params ?? {};
  const sourceId = templateId ?? copyOfId;
  const query = useTemplate(sourceId);
  const source = query.data;
  if (sourceId && !source) {
    return (
      <DetailPage title="Checklist" width="wide">
        <QueryView query={query} skeleton={<SplitFormSkeleton formFlex={2} asideFlex={1} />} />
      </DetailPage>
    );
  }
  return (
    <ChecklistEditor
      key={sourceId}
      template={templateId && source}
      initialContent={copyOfId ? { ...source, name: `${source.name} (copy)` } : source}
      onDone={() => navigation.goBack()}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  columns: { flex: 1, flexDirection: 'row', width: '100%', maxWidth: 1224, alignSelf: 'center' },
  fieldsColumn: { flex: 1 },
  fields: { gap: spacing.md, padding: spacing.lg },
  wideFields: { padding: spacing.xl, paddingLeft: spacing.xxl },
}));
