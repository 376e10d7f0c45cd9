type Turns = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs at most `atOnce` pieces of work at a time, in the order given. */
export function takeTurns(atOnce = 1): Turns & { isIdle: () => boolean } {
  const waiting: (() => void)[] = [];
  let running = 0;
  async function run<Result>(work: () => Promise<Result>) {
    if (running < atOnce) running++;
    else await new Promise<void>((resolve) => waiting.push(resolve));
    try {
      return await work();
    } finally {
      const next = waiting.shift();
      if (next) next();
      else running--;
    }
  }
  return Object.assign(run, { isIdle: () => running === 0 });
}

/** The same with a line for each key, so that one key's backlog delays no other. */
export function takeTurnsByKey(atOnce: number) {
  const lines = new Map<string, ReturnType<typeof takeTurns>>();
  return <Result>(key: string, work: () => Promise<Result>): Promise<Result> => {
    const line = lines.get(key) ?? takeTurns(atOnce);
    lines.set(key, line);
    return line(work).finally(() => line.isIdle() && lines.get(key) === line && lines.delete(key));
  };
}
