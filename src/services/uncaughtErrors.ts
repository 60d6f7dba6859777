export type UncaughtErrorService = {
  /** Reports errors that nothing caught. A fatal one ends the app after `listener` settles. */
  subscribe: (listener: (error: unknown) => Promise<void>) => void;
};
