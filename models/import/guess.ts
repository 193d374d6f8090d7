/** A choice that the reader made. When it is not sure, the diver is asked. */
export interface Guess<Value> {
  value: Value;
  isSure: boolean;
  wasAsked?: boolean;
}

/** Open or answered. */
export function isQuestion(guess?: Guess<unknown>): boolean {
  return guess !== undefined && (!guess.isSure || guess.wasAsked === true);
}

export function answered<Value>(
  guess: Guess<Value>,
  value: Value,
): Guess<Value> {
  return {value, isSure: true, wasAsked: isQuestion(guess)};
}

/** An open question shows no answer, so that none is taken by mistake. */
export function shownAnswer<Value>(guess: Guess<Value>): Value | null {
  return guess.isSure ? guess.value : null;
}
