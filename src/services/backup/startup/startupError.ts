export type StartupFailure = 'newerVersion' | 'unreadable' | 'emptied';

export class StartupError extends Error {
  readonly reason: StartupFailure;

  constructor(reason: StartupFailure, message: string) {
    super(message);
    this.name = 'StartupError';
    this.reason = reason;
  }
}
