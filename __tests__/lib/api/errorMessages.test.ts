import { ERROR_MESSAGES, getErrorMessage } from '@/lib/api/errorMessages';
import { RequestError } from '@/lib/api/errors';
import { WrongPinError } from '@/lib/pin/errors';
import openapi from '@/server/openapi.json';

it('has a message for every errorCode in the OpenAPI file', () => {
  expect(Object.keys(ERROR_MESSAGES).sort()).toEqual([...openapi.components.schemas.ErrorCode.enum].sort());
});

it('never shows the technical message of an unknown errorCode', () => {
  const error = new RequestError('api', 422, {
    errorCode: 'added_later' as never,
    message: 'amountMinor > 5',
  });

  expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
});

it.each([
  [4, 'Wrong PIN. 4 attempts left.'],
  [1, 'Wrong PIN. 1 attempt left.'],
])('describes a wrong PIN with attemptsLeft=%i', (attemptsLeft, expectedMessage) => {
  expect(getErrorMessage(new WrongPinError(attemptsLeft))).toBe(expectedMessage);
});
