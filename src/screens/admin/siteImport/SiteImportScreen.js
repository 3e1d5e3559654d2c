import { useState } from 'react';

import { ColumnsStep } from './ColumnsStep.js';
import { FileStep } from './FileStep.js';
import { ImportResult } from './ImportResult.js';
import { PreviewStep } from './PreviewStep.js';
import { useLeaveGuard } from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { useImportPreview, useImportSites } from '../../../hooks/siteImports.js';

function FileImport({ file, navigation, onFileChange }) {
  const [options, setOptions] = useState({});
  const [areColumnsConfirmed, setAreColumnsConfirmed] = useState(false);
  const importSites = useImportSites();
  const request = { file, ...options };
  const preview = useImportPreview(request, { isEnabled: file !== null && importSites.isIdle });
  useLeaveGuard(Boolean(options.columnFields) && !importSites.isSuccess);

  if (importSites.isSuccess) {
    return (
      <ImportResult
        file={file}
        summary={importSites.data}
        onOpenSites={() => navigation.popTo(ROUTES.Tabs, { screen: ROUTES.Sites })}
        onOpenAgenda={() => navigation.popTo(ROUTES.Tabs, { screen: ROUTES.Agenda })}
      />
    );
  }
  if (areColumnsConfirmed) {
    return (
      <PreviewStep
        file={file}
        summary={preview.data}
        importSites={importSites}
        onImport={() => importSites.mutate(request)}
        onBack={() => {
          importSites.reset();
          setAreColumnsConfirmed(false);
        }}
      />
    );
  }
  if (preview.data || options.columnFields) {
    return (
      <ColumnsStep
        file={file}
        preview={preview}
        options={options}
        onOptionsChange={setOptions}
        onContinue={() => setAreColumnsConfirmed(true)}
        onBack={() => onFileChange(null)}
      />
    );
  }
  return <FileStep file={file} preview={preview} onFileChange={onFileChange} />;
}

export function SiteImportScreen({ navigation }) {
  const [file, setFile] = useState(null);
  // The key discards the columns and the preview of the previous file.
  return <FileImport key={file?.id} file={file} navigation={navigation} onFileChange={setFile} />;
}
