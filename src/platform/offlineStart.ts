/** An installed app has its code on the device already. */
export function enableOfflineStart(): void {}
