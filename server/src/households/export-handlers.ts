import { Readable } from 'node:stream';
import { listDevices } from '../accounts/devices';
import { selectHouseholdRecords } from '../database/records';
import type { Handlers } from '../http/endpoint-routes';
import { findPhoto, listPhotoHashes } from '../photos/photo-store';
import type { Services } from '../services';
import { NotAMemberError } from './not-a-member-error';

const EXPORT_FORMAT_VERSION = 1;

export function createExportHandlers({ database, clock }: Services): Handlers<'exportHousehold'> {
  /** Yields one photo at a time, because together they can be hundreds of megabytes. */
  async function* generateJson(householdId: string, fields: object): AsyncGenerator<string> {
    yield '{';
    for (const [name, value] of Object.entries(fields)) yield `"${name}":${JSON.stringify(value)},`;

    yield '"photos":[';
    let separator = '';
    for (const hash of await listPhotoHashes(database, householdId)) {
      const jpeg = await findPhoto(database, householdId, hash);
      if (!jpeg) continue;
      yield separator + JSON.stringify({ hash, jpegBase64: jpeg.toString('base64') });
      separator = ',';
    }
    yield ']}';
  }

  return {
    exportHousehold: async ({ caller }): Promise<Readable> => {
      const { records } = await database
        .selectFrom('households')
        .select(selectHouseholdRecords().as('records'))
        .where('id', '=', caller.householdId)
        .executeTakeFirstOrThrow(NotAMemberError);
      const fields = {
        formatVersion: EXPORT_FORMAT_VERSION,
        exportedAt: clock.getTime(),
        ...records,
        devices: await listDevices(database, caller),
      };
      return Readable.from(generateJson(caller.householdId, fields), { objectMode: false });
    },
  };
}
