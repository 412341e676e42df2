/** Lets a test kill the app as a system would: from then on, nothing that it asks of the phone happens. */
export function newProcess() {
  let alive = true;
  const never = new Promise(() => {});

  const whileAlive =
    method =>
    (...args) =>
      alive ? method(...args).finally(() => (alive ? undefined : never)) : never;

  return {
    kill() {
      alive = false;
    },
    tie: (adapter, methods: string[]) => ({
      ...adapter,
      ...Object.fromEntries(methods.map(name => [name, whileAlive(adapter[name])])),
    }),
  };
}
