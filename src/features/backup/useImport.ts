import type {ImportPlan} from '@hitherto/domain/backup/importPlan';
import {useEffect, useState} from 'react';
import {useJournal} from '@/context/journal';
import {useServices} from '@/context/services';
import {type Action, useAction} from '@/context/useAction';
import {playSuccessHaptic} from '@/lib/device/haptics';
import {convertToJpeg} from '@/lib/device/imagePicker';
import {applyImport, type ImportReport} from './applyImport';
import {type ImportPreview, previewImport} from './previewImport';
import {type FailureText, getFailureText} from './transferText';
import {discardTemporaryFiles} from './useTemporaryFileCleanup';
import {type Transfer, useTransfer} from './useTransfer';

export type ImportState =
  | {step: 'instructions'}
  | {step: 'preview'; preview: ImportPreview}
  | {step: 'report'; report: ImportReport}
  | {step: 'failure'; failure: FailureText};

interface ImportFlow {
  state: ImportState;
  transfer: Transfer;
  chooseFile: Action<[]>;
  apply: Action<[uri: string, plan: ImportPlan]>;
}

export function useImport(): ImportFlow {
  const journal = useJournal();
  const {documents} = useServices();
  const transfer = useTransfer();
  const [state, setState] = useState<ImportState>({step: 'instructions'});
  const [hasStagedFile, setHasStagedFile] = useState(false);

  // The staged copy is as large as the archive, and holds its unencrypted text.
  useEffect(() => {
    if (hasStagedFile) return () => discardTemporaryFiles(journal.files);
  }, [hasStagedFile, journal]);

  function showFailure(error: unknown): void {
    setState({step: 'failure', failure: getFailureText(error)});
  }

  const chooseFile = useAction(async () => {
    const document = await documents.pickDocument();
    if (!document) return;
    // Staging replaces the file that an earlier preview points into.
    setState({step: 'instructions'});
    setHasStagedFile(true);
    const preview = await transfer.run((monitor) => previewImport(journal, document, monitor));
    if (preview) setState({step: 'preview', preview});
  }, showFailure);

  const apply = useAction(async (uri: string, plan: ImportPlan) => {
    const report = await transfer.run((monitor) =>
      applyImport(journal, {uri, plan}, {monitor, convertImage: convertToJpeg}),
    );
    if (!report) return;
    setState({step: 'report', report});
    playSuccessHaptic();
  }, showFailure);

  return {state, transfer, chooseFile, apply};
}
