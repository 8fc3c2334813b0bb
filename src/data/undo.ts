/** Brings back what was just deleted. */
export type Undo = () => Promise<unknown>;
