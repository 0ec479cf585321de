import type { ReadResult } from '../../model/readResult';
import { hasErrorKind, isConnectionError } from '../../model/switchError';

export type ResultByCommand = Map<string, ReadResult<unknown>>;
type CommandReader = (commands: string[]) => Promise<ResultByCommand>;

interface SharedRead {
  commandLists: string[][];
  pendingResults: Promise<ResultByCommand>;
}

/**
 * Joins the reads that start in the same tick. A read never joins a request that was already sent, so it
 * cannot return the state from before a write.
 */
export function createReadCoalescer(readCommands: CommandReader): CommandReader {
  let openRead: SharedRead | null = null;
  let isSharingEnabled = true;

  function openSharedRead(): SharedRead {
    const commandLists: string[][] = [];
    const pendingResults = Promise.resolve().then(() => {
      openRead = null;
      return readCommands([...new Set(commandLists.flat())]);
    });
    return { commandLists, pendingResults };
  }

  return async function readCoalesced(commands) {
    if (!isSharingEnabled) return readCommands(commands);
    openRead ??= openSharedRead();
    const { commandLists, pendingResults } = openRead;
    commandLists.push(commands);

    try {
      const results = await pendingResults;
      // NX-API can give these for the whole request, which reads as a failure of its first command.
      const isRefused = commands.some((command) =>
        hasErrorKind(results.get(command)?.error, 'privilege', 'responseTooLarge'),
      );
      if (commandLists.length === 1 || !isRefused) return results;
    } catch (error) {
      if (commandLists.length === 1 || (isConnectionError(error) && error.kind !== 'timeout')) throw error;
    }
    // Another read's command may be the cause, and would be again at every poll.
    isSharingEnabled = false;
    return readCommands(commands);
  };
}
