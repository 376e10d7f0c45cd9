/** An installed app already opens without a network and keeps its data. */
export function prepareForOffline(): void {}
