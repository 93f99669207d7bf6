import { ApiError } from '../../src/api/errors';

export const loseResponse = () => Promise.reject(new ApiError('network_failed', 'lost'));

/** Makes the next call of `api[callName]` fail before it reaches the server. */
export function failNextCall(api, callName) {
  jest.spyOn(api, callName).mockRejectedValueOnce(new ApiError('network_failed', 'injected fault'));
}
