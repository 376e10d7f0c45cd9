/** An installed app already opens without a network and keeps its data. */
export function prepareForOffline(): void {}

export const mayStorageBeCleared = (): Promise<boolean> => Promise.resolve(false);
