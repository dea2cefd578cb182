/** Something that the operator must mend. The command prints its message and no stack. */
export class SetupError extends Error {
  override readonly name = 'SetupError';
}
