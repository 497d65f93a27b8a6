/** A mock with the signature `Target`. Each test starts from `implementation`. */
export function mockFunction<
  Target extends (...parameters: never[]) => unknown,
>(implementation?: (...parameters: Parameters<Target>) => ReturnType<Target>) {
  const mock = jest.fn(implementation);
  beforeEach(() => {
    mock.mockReset().mockImplementation(implementation);
  });
  return mock;
}

export function getLastCall<Result, Arguments extends unknown[]>(
  mock: jest.MockInstance<Result, Arguments>,
): Arguments {
  const {lastCall} = mock.mock;
  if (!lastCall) {
    throw new Error('Expected at least one call of mock, received 0');
  }
  return lastCall;
}
