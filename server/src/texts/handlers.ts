import type { EndpointResponse } from '@snackbox/core/api/endpoints';
import { ApiError } from '@snackbox/core/api/errors';
import { resendBox } from '@snackbox/core/commands/resend';
import type { Handlers } from '../http/endpoint-routes';
import type { Services } from '../services';

export function createTextHandlers({ writer }: Services): Handlers<'resendBox'> {
  return {
    resendBox: async ({
      caller,
      params: { id: boxKey },
      body,
    }): Promise<EndpointResponse<'resendBox'>> => {
      const { mutation: decision } = await writer.commitLocked(
        { ...caller, readSet: { boxKeys: [boxKey] } },
        ({ state }) => resendBox(state, boxKey, body),
      );
      if (decision.rejection === 'child-not-found') {
        throw new ApiError('not-found', `The household has no child ${boxKey.childId}`);
      }
      if (decision.rejection) {
        throw new ApiError('box-changed', 'confirmationId is not the latest confirmation');
      }
      return { queuedTextCount: decision.texts.length };
    },
  };
}
