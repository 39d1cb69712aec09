import type { EndpointResponse } from '@snackbox/core/api/endpoints';
import { ApiError } from '@snackbox/core/api/errors';
import { ACKNOWLEDGEMENT, type Acknowledgement, type Handlers } from '../http/endpoint-routes';
import type { Services } from '../services';
import { findPhoto, storePhoto } from './photo-store';
import { validatePhoto } from './validation';

export function createPhotoHandlers({
  database,
  writer,
}: Services): Handlers<'uploadPhoto' | 'downloadPhoto'> {
  return {
    uploadPhoto: async ({ caller, params: { hash }, body }): Promise<Acknowledgement> => {
      const jpeg = Buffer.from(body.jpegBase64, 'base64');
      await validatePhoto(jpeg, hash);
      await writer.commitLocked(caller, async (household, transaction) => {
        await storePhoto(transaction, household.id, hash, jpeg);
        return {};
      });
      return ACKNOWLEDGEMENT;
    },

    downloadPhoto: async ({
      caller,
      params: { hash },
    }): Promise<EndpointResponse<'downloadPhoto'>> => {
      const jpeg = await findPhoto(database, caller.householdId, hash);
      if (!jpeg) throw new ApiError('not-found', `The household has no photo ${hash}`);
      return { jpegBase64: jpeg.toString('base64') };
    },
  };
}
