export const MAX_GPX_SIZE_MB = 25;

export type GpxProblem = 'tooLarge' | 'empty' | 'notGpx' | 'damaged' | 'noLine';

export class GpxError extends Error {
  constructor(readonly problem: GpxProblem) {
    super(`The GPX file cannot be used: problem=${problem}`);
  }
}
