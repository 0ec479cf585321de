import { CodeBlock } from '../../components/CodeBlock';
import { DiffView } from '../../components/DiffView';
import { formatOperationLines } from '../../lib/changes/formatOperation';
import type { ChangeRecord } from '../../lib/changes/history/ChangeRecord';

/** An action such as a save neither adds nor removes configuration, so it is not coloured. */
export function OperationsView({
  request,
  operationTexts,
}: Pick<ChangeRecord, 'request' | 'operationTexts'>) {
  if (request.type !== 'config') return <CodeBlock text={operationTexts.join('\n')} />;
  return <DiffView lines={formatOperationLines(operationTexts)} hasMarkers={false} />;
}
