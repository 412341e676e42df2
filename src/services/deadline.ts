export type InTime = <Result>(step: Promise<Result>) => Promise<Result>;

/**
 * Gives several steps one deadline. Each is awaited through `inTime`, so that once it has passed,
 * the steps that remain never start.
 */
export async function withDeadline(
  span: number,
  steps: (inTime: InTime) => Promise<void>,
): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const expired = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('The deadline has passed')), span);
  });
  await steps(step => Promise.race([expired, step])).finally(() => clearTimeout(timer));
}
