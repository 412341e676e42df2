/** For work that nobody waits on and that a later event will try again. */
export async function inBackground(work: Promise<unknown>): Promise<void> {
  try {
    await work;
  } catch (error) {
    console.warn('Background work failed', error);
  }
}
