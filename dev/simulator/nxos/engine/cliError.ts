/** A refused command. `message` is the switch's own text. */
export class CliError extends Error {
  /** The ins_api status code. */
  readonly code: string;

  constructor(message: string, code = '400') {
    super(message);
    this.name = 'CliError';
    this.code = code;
  }
}

export const INVALID_COMMAND = "% Invalid command at '^' marker.";
export const INVALID_RANGE = "Invalid range at '^' marker.";
export const INVALID_NUMBER = '% Invalid number, range is';
export const INVALID_ADDRESS = "% Invalid ip address at '^' marker.";
export const PERMISSION_DENIED = '% Permission denied for the role';

export function refuseIf(isRefused: unknown, message: string): void {
  if (isRefused) throw new CliError(message);
}
