import {strToU8, zipSync} from 'fflate';
import {
  patchManifest,
  readJsonEntry,
  removeEntry,
  renameEntries,
  setEntry,
  setJsonEntry,
} from '../../test/backup/archiveEdits';
import {
  buildArchive,
  createEmptyPhone,
  createTestPhone,
} from '../../test/backup/createTestPhone';
import {
  buildCorrection,
  buildFarm,
  buildField,
  buildRecord,
  buildVehicle,
  buildZoneEvent,
} from '../../test/builders';
import type {ArchiveErrorCode} from './ArchiveError';
import {
  MASTER_DATA_PATH,
  masterDataSchema,
  MANIFEST_PATH,
  MAX_ARCHIVE_SIZE_MB,
} from './archiveFormat';
import {encodeJson} from './jsonEncoding';

const BATCH_PATH = 'operations/00001.json';
const PHOTO_PATH = 'photos/tanker.jpg';
const OTHER_BYTES = Uint8Array.of(9);

/** An operation with one load, whose event has the id `eventId`. */
function buildRecordWithEvent(id: string, eventId: string) {
  return {
    ...buildRecord(1, {id}),
    events: [buildZoneEvent({id: eventId, operationId: id})],
  };
}

const archivedRecord = buildRecordWithEvent('archived', 'archived-event');
const storedRecord = buildRecordWithEvent('stored', 'stored-event');
let archive: Uint8Array;

beforeAll(async () => {
  archive = await buildArchive(
    {
      vehicles: [
        buildVehicle(),
        buildVehicle({id: 'vehicle-2', photoPath: PHOTO_PATH}),
      ],
      records: [archivedRecord],
    },
    {[PHOTO_PATH]: Uint8Array.of(1, 2, 3)},
  );
});

/** Adds a second batch, so that a valid one is staged before it. */
function appendRecord(record: object) {
  return setJsonEntry(archive, 'operations/00002.json', [record]);
}

function patchMasterData(changes: object) {
  const masterData = masterDataSchema.parse(
    readJsonEntry(archive, MASTER_DATA_PATH),
  );
  return setJsonEntry(archive, MASTER_DATA_PATH, {...masterData, ...changes});
}

type ArchiveCases = Record<string, () => Uint8Array>;

const BAD_ARCHIVES: Record<ArchiveErrorCode, ArchiveCases> = {
  damaged: {
    'half of the file': () => archive.slice(0, archive.length / 2),
    'a file without its last bytes': () => archive.slice(0, -10),
    'a corrupted byte': () =>
      archive.map((byte, index) => (index === 200 ? 255 - byte : byte)),
    'a missing batch': () => removeEntry(archive, BATCH_PATH),
    'an edited batch': () => setEntry(archive, BATCH_PATH, encodeJson([])),
    'a missing photo': () => removeEntry(archive, PHOTO_PATH),
    'an edited photo': () => setEntry(archive, PHOTO_PATH, OTHER_BYTES),
    'a corrupted path in the manifest': () => {
      const json = JSON.stringify(readJsonEntry(archive, MANIFEST_PATH));
      return setEntry(
        archive,
        MANIFEST_PATH,
        strToU8(json.replace('operations/', 'operatiXns/')),
      );
    },
    'a manifest that is not JSON': () =>
      setEntry(archive, MANIFEST_PATH, strToU8('{"format":')),
  },
  not_a_backup: {
    'an empty file': () => new Uint8Array(),
    'a PDF': () => strToU8('%PDF-1.7'),
    'another zip file': () => zipSync({'manifest.json': encodeJson({})}),
    'a backup inside a zip file': () => zipSync({'backup.zip': archive}),
    'another format': () => patchManifest(archive, {format: 'other'}),
    'two extracted backups': () =>
      setEntry(archive, `other/${MANIFEST_PATH}`, OTHER_BYTES),
  },
  newer_version: {
    'a later format with another layout': () =>
      patchManifest(archive, {formatVersion: 99, checksums: null}),
  },
  invalid_records: {
    'an incomplete record': () => appendRecord({operation: {id: 'a'}}),
    'an invalid date': () =>
      appendRecord(buildRecord(1, {localDate: '2027-02-30'})),
    'a finalCount without loads': () =>
      appendRecord(buildRecord(1, {autoCount: 1, finalCount: 9})),
    'an autoCount without events': () =>
      appendRecord(buildRecord(1, {autoCount: 9})),
    'a second copy of an operation': () => appendRecord(archivedRecord),
    'an unknown vehicle': () =>
      appendRecord(buildRecord(1, {vehicleId: 'unknown'})),
    'an unknown farm': () => appendRecord(buildRecord(1, {farmId: 'unknown'})),
    'an unknown field': () =>
      appendRecord(buildRecord(1, {fieldId: 'unknown'})),
    'an event of another operation': () =>
      appendRecord({
        ...buildRecord(1),
        events: [buildZoneEvent({operationId: 'stored'})],
      }),
    'a removal of the event of another operation': () =>
      appendRecord({
        ...buildRecord(1, {id: 'operation-1'}),
        corrections: [
          buildCorrection({type: 'remove', zoneEventId: 'stored-event'}),
        ],
      }),
    'a field without a farm': () =>
      patchMasterData({fields: [buildField({farmId: 'unknown'})]}),
    'a repeated farm id': () =>
      patchMasterData({farms: [buildFarm(), buildFarm()]}),
  },
  unsafe_path: {
    'a parent segment': () => setEntry(archive, 'photos/../../a', OTHER_BYTES),
    'a parent segment with backslashes': () =>
      setEntry(archive, '..\\a', OTHER_BYTES),
    'an absolute path': () => setEntry(archive, '/a', OTHER_BYTES),
    'a drive letter': () => setEntry(archive, 'C:\\a', OTHER_BYTES),
    'a photoPath outside the photo directory': () =>
      patchMasterData({
        vehicles: [buildVehicle({photoPath: 'database/tallygate.db'})],
      }),
  },
  too_large: {
    'an entry above the limit': () =>
      setEntry(archive, BATCH_PATH, new Uint8Array(25_000_001)),
  },
};

/** Only the constraints of the database detect these, so the preview does not. */
const CONSTRAINT_VIOLATIONS: ArchiveCases = {
  'the event id of a stored operation': () =>
    appendRecord(buildRecordWithEvent('other', 'stored-event')),
  'one event id in two operations': () =>
    appendRecord(buildRecordWithEvent('other', 'archived-event')),
  'an end before the start': () => appendRecord(buildRecord(1, {endedAt: 1})),
};

async function expectRejectedRestore(badArchive: Uint8Array, code: string) {
  const phone = await createTestPhone({records: [storedRecord]});
  const expectedContent = await phone.readContent();

  await expect(phone.restoreArchive(badArchive)).rejects.toMatchObject({
    name: 'ArchiveError',
    code,
  });

  expect(await phone.readContent()).toEqual(expectedContent);
}

describe.each(Object.entries(BAD_ARCHIVES))('%s', (code, cases) => {
  test.each(Object.entries(cases))(
    'the preview rejects %s',
    async (_, buildBadArchive) => {
      const phone = await createEmptyPhone();

      await expect(
        phone.previewArchive(buildBadArchive()),
      ).rejects.toMatchObject({code});
    },
  );

  test.each(Object.entries(cases))(
    'a restore rejects %s and changes nothing',
    (_, buildBadArchive) => expectRejectedRestore(buildBadArchive(), code),
  );
});

test.each(Object.entries(CONSTRAINT_VIOLATIONS))(
  'a restore rejects %s and changes nothing',
  (_, buildBadArchive) =>
    expectRejectedRestore(buildBadArchive(), 'invalid_records'),
);

test('rejects a file above the size limit without reading it', async () => {
  const phone = await createEmptyPhone();
  jest
    .spyOn(phone.fileStore, 'getSizeBytes')
    .mockResolvedValue(MAX_ARCHIVE_SIZE_MB * 1_000_000 + 1);
  const readBytes = jest.spyOn(phone.fileStore, 'readBytes');

  await expect(phone.previewArchive(archive)).rejects.toMatchObject({
    code: 'too_large',
  });

  expect(readBytes).not.toHaveBeenCalled();
});

const REPACKED_ARCHIVES: ArchiveCases = {
  'inside a directory': () =>
    renameEntries(archive, path => `Sicherung März/${path}`),
  'with backslashes': () =>
    renameEntries(archive, path => `Backup/${path}`.replaceAll('/', '\\')),
  'with macOS metadata': () =>
    setEntry(archive, `__MACOSX/._${MANIFEST_PATH}`, OTHER_BYTES),
  'with an unrelated file': () =>
    setEntry(archive, 'operations/.DS_Store', OTHER_BYTES),
};

test.each(Object.entries(REPACKED_ARCHIVES))(
  'restores a backup that was zipped again %s',
  async (_, repackArchive) => {
    const phone = await createEmptyPhone();

    await phone.restoreArchive(repackArchive());

    expect(await phone.readContent()).toMatchObject({
      records: [archivedRecord],
      files: {[PHOTO_PATH]: Uint8Array.of(1, 2, 3)},
    });
  },
);
