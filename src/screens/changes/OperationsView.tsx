import { CodeBlock } from '../../components/CodeBlock';
import { DiffView } from '../../components/DiffView';
import type { ChangeRecord } from '../../lib/changes/history/ChangeRecord';
import { listOperationLines } from './operationLines';

/** An action such as a save neither adds nor removes configuration, so it is not coloured. */
export function OperationsView({
  request,
  operationTexts,
}: Pick<ChangeRecord, 'request' | 'operationTexts'>) {
  if (request.type !== 'config') return <CodeBlock text={operationTexts.join('\n')} />;
  return <DiffView lines={listOperationLines(operationTexts)} hasMarkers={false} />;
}
