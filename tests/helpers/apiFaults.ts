import { ApiError } from '../../src/api/errors';

/** Makes the next call of `api[callName]` fail before it reaches the server. */
export function failNextCall(api, callName) {
  jest.spyOn(api, callName).mockRejectedValueOnce(new ApiError('network_failed', 'injected fault'));
}
