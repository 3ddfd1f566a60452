/** Compares JSON values. Unlike `expect`, it names the phone and the message in `subject`, and it is cheap. */
export function checkEqual(subject: string, actual: unknown, expected: unknown): void {
  const actualJson = JSON.stringify(actual);
  const expectedJson = JSON.stringify(expected);
  if (actualJson !== expectedJson) throw new Error(`${subject} is ${actualJson}, expected ${expectedJson}`);
}
