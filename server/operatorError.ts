/** A fault that the operator can mend. The command prints it as one line, without a stack. */
export class OperatorError extends Error {}
