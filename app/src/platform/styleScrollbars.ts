/** A phone's scroll indicators need no styling. */
export function styleScrollbars(): void {}
