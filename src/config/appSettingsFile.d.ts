// The file is untracked, and a fresh clone has to type-check without it.
declare module '*/app-settings.json' {
  const file: Record<string, string | undefined>;
  export = file;
}
