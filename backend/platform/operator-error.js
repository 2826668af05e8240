/** A failure that whoever runs the server can mend. The command prints its message and no stack. */
export class OperatorError extends Error {}
