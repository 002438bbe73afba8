import type {ImportPlan} from '@hitherto/domain/backup/importPlan';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {Screen, ScreenFooter, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {ImportInstructions} from './ImportInstructions';
import {ImportPreviewStep} from './ImportPreviewStep';
import {ImportReportStep} from './ImportReportStep';
import {TransferSheet} from './TransferSheet';
import {type ImportState, useImport} from './useImport';

const HEADERS = {
  backup: {icon: 'refresh', overline: 'From a backup', title: 'Restore'},
  dayOne: {icon: 'download', overline: 'From Day One', title: 'Import'},
} as const;

function getFileFormat(state: ImportState): ImportPlan['format'] | null {
  if (state.step === 'preview') return state.preview.plan.format;
  return state.step === 'report' ? state.report.format : null;
}

/** Either screen takes either format: once a file is read, its own format applies. */
function ImportScreen({expectedFormat}: {expectedFormat: ImportPlan['format']}): ReactElement {
  const {state, transfer, chooseFile, apply} = useImport();
  const format = getFileFormat(state) ?? expectedFormat;

  return (
    <Screen>
      <ScreenHeader navigation="back" {...HEADERS[format]} />
      {state.step === 'preview' && (
        <ImportPreviewStep
          preview={state.preview}
          onConfirm={(plan) => apply.run(state.preview.uri, plan)}
          onChooseFile={chooseFile.run}
        />
      )}
      {state.step === 'report' && <ImportReportStep report={state.report} />}
      {(state.step === 'instructions' || state.step === 'failure') && (
        <>
          <ScreenScrollView>
            {state.step === 'failure' ? (
              <EmptyState
                icon="alert-circle"
                title={state.failure.title}
                message={`${state.failure.message} Your journal hasn’t changed.`}
              />
            ) : (
              <ImportInstructions format={format} />
            )}
          </ScreenScrollView>
          <ScreenFooter>
            <Button
              label="Choose a file"
              icon="folder-open-outline"
              isLoading={chooseFile.isRunning}
              onPress={chooseFile.run}
            />
          </ScreenFooter>
        </>
      )}
      <TransferSheet
        title={apply.isRunning ? 'Adding to your journal' : 'Opening your file'}
        transfer={transfer}
      />
    </Screen>
  );
}

export function RestoreScreen(): ReactElement {
  return <ImportScreen expectedFormat="backup" />;
}

export function DayOneImportScreen(): ReactElement {
  return <ImportScreen expectedFormat="dayOne" />;
}
