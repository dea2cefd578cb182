/** The time is always passed in, so that tests can fix it. */
export type Clock = () => Date;

export const systemClock: Clock = () => new Date();
