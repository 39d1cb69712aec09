import { Readable } from 'node:stream';
import { TABLE_NAMES } from '@snackbox/core/records/household-state';
import { isMemberOf, type MemberCaller } from '../accounts/authenticator';
import { listDevices } from '../accounts/devices';
import { findHouseholdRecords } from '../database/records';
import type { Handlers } from '../http/endpoint-routes';
import { findPhoto, listPhotoHashes } from '../photos/photo-store';
import type { Services } from '../services';
import { readHistoryPage } from './history-page';
import { NotAMemberError } from './not-a-member-error';

const EXPORT_FORMAT_VERSION = 1;

type Pages = AsyncGenerator<readonly object[]>;

/** Boxes and photos are streamed in pages, because together they can be hundreds of megabytes. */
export function createExportHandlers({
  database,
  authenticator,
  clock,
}: Services): Handlers<'exportHousehold'> {
  async function* generateBoxPages(householdId: string): Pages {
    let page = await readHistoryPage(database, householdId);
    yield page.boxes;
    while (page.nextBefore) {
      page = await readHistoryPage(database, householdId, page.nextBefore);
      yield page.boxes;
    }
  }

  async function* generatePhotoPages(householdId: string): Pages {
    for (const hash of await listPhotoHashes(database, householdId)) {
      const jpeg = await findPhoto(database, householdId, hash);
      if (jpeg) yield [{ hash, jpegBase64: jpeg.toString('base64') }];
    }
  }

  async function* generateJsonArray(caller: MemberCaller, pages: Pages): AsyncGenerator<string> {
    let separator = '';
    yield '[';
    for await (const page of pages) {
      // The client sets the pace, so the download can outlast the caller's membership.
      const currentCaller = await authenticator.findCaller(caller.sessionId);
      if (!isMemberOf(currentCaller, caller.householdId)) throw new NotAMemberError();
      for (const item of page) {
        yield separator + JSON.stringify(item);
        separator = ',';
      }
    }
    yield ']';
  }

  async function* generateJson(caller: MemberCaller, fields: object): AsyncGenerator<string> {
    yield '{';
    for (const [name, value] of Object.entries(fields)) yield `"${name}":${JSON.stringify(value)},`;
    yield '"boxes":';
    yield* generateJsonArray(caller, generateBoxPages(caller.householdId));
    yield ',"photos":';
    yield* generateJsonArray(caller, generatePhotoPages(caller.householdId));
    yield '}';
  }

  return {
    exportHousehold: async ({ caller }): Promise<Readable> => {
      const tableNames = TABLE_NAMES.filter((name) => name !== 'boxes');
      const records = await findHouseholdRecords(database, caller.householdId, {}, tableNames);
      if (!records) throw new NotAMemberError();
      const fields = {
        formatVersion: EXPORT_FORMAT_VERSION,
        exportedAt: clock.getTime(),
        ...records,
        devices: await listDevices(database, caller),
      };
      return Readable.from(generateJson(caller, fields), { objectMode: false });
    },
  };
}
