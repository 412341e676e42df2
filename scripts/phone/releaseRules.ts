export interface ReleaseBundle {
  /** Every file in it, as a path from the project's root. */
  sources: string[];
  bytecodeBytes: number;
}

const MEGABYTE = 1_000_000;
const LARGEST_BYTECODE = 5 * MEGABYTE;
const NOT_FOR_RELEASE = /^(dev|test)\/|^(?!node_modules\/).*__tests__\//;

export function formatMegabytes(bytes: number): string {
  return `${(bytes / MEGABYTE).toFixed(2)} MB`;
}

/** Why this bundle must not ship, a line for each reason. */
export function releaseProblems({ sources, bytecodeBytes }: ReleaseBundle): string[] {
  const strays = sources.filter(path => NOT_FOR_RELEASE.test(path));
  const problems = strays.map(path => `It holds ${path}.`);
  if (bytecodeBytes > LARGEST_BYTECODE) {
    problems.push(`Its bytecode is over ${formatMegabytes(LARGEST_BYTECODE)}.`);
  }
  return problems;
}
