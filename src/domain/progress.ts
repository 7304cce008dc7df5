/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
