export type Serial = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs work in the order it was handed in, one piece at a time. */
export function createSerial(): Serial {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Lets key presses and the network through before long work goes on. */
export const nextTurn = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));
