import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { NetCDFReader } from 'netcdfjs';

import { createCloudSampler } from '@/domain/forecast/cloud-run';

import { createInMemoryForecastRepository } from '../../dev/server/in-memory-forecast.repository';
import { importRun } from '../../server/forecast/import-run';
import { buildCloudRun } from '../support/clouds';

const GFS_PATH = path.join(__dirname, '../fixtures/gfs-cloud-layers-2011-10-08.nc');
const GFS_BYTES = readFileSync(GFS_PATH);
const scratchDirectory = mkdtempSync(path.join(tmpdir(), 'forecast-import-'));

const writeScratchFile = (bytes) => {
  const filePath = path.join(scratchDirectory, 'input.nc');
  writeFileSync(filePath, bytes);
  return filePath;
};

const replaceText = (text, replacement) =>
  Buffer.from(GFS_BYTES.toString('latin1').replace(text, replacement), 'latin1');

afterAll(() => rmSync(scratchDirectory, { recursive: true }));

describe('importRun', () => {
  it("reads a GFS file's run time and valid time", async () => {
    const repository = createInMemoryForecastRepository();

    await importRun(repository, [GFS_PATH]);

    expect(await repository.findRun()).toMatchObject({
      issuedAtMs: Date.UTC(2011, 9, 8),
      steps: [{ validAtMs: Date.UTC(2011, 9, 11) }],
    });
  });

  it.each([
    [47.5, -122.5],
    [60, 10],
    [50, -2.5],
  ])('places the values of %d, %d where the file has them', async (lat, lon) => {
    const repository = createInMemoryForecastRepository();
    // The file's rows run south from 90°N, and its columns east from 0°.
    const sourceIndex = ((90 - lat) / 2.5) * 144 + ((lon + 360) % 360) / 2.5;
    const [low, middle, high] = ['lcc', 'mcc', 'hcc'].map(
      (name) => new NetCDFReader(GFS_BYTES).getDataVariable(name)[0][sourceIndex] / 100,
    );

    await importRun(repository, [GFS_PATH]);

    expect(createCloudSampler(await repository.findRun(), Date.UTC(2011, 9, 11))({ lat, lon })).toEqual({
      low,
      middle,
      high,
    });
  });

  it.each([
    ['a truncated file', GFS_BYTES.subarray(0, 100_000), 'it is truncated'],
    ['a truncated header', GFS_BYTES.subarray(0, 300), 'not a complete NetCDF-3 file'],
    ['a GRIB file', Buffer.from('GRIB\0\0\0\x02'), 'cdo -f nc copy'],
    ['a file without high cloud', replaceText('hcc', 'tcc'), 'no variable "hcc"'],
    ['unknown time units', replaceText('hours since', 'ticks since'), 'time units "ticks since'],
  ])('names the fault of %s and keeps the stored run', async (_label, bytes, expectedMessage) => {
    const repository = createInMemoryForecastRepository();
    await repository.replaceRun(buildCloudRun(0));

    await expect(importRun(repository, [GFS_PATH, writeScratchFile(bytes)])).rejects.toThrow(expectedMessage);

    expect((await repository.findRun()).issuedAtMs).toBe(0);
  });

  it('refuses files of two runs', async () => {
    const otherRunPath = writeScratchFile(replaceText('2011-10-8', '2011-10-9'));

    await expect(importRun(createInMemoryForecastRepository(), [GFS_PATH, otherRunPath])).rejects.toThrow(
      'its run is 2011-10-09',
    );
  });

  it('refuses a repeated time step', async () => {
    await expect(importRun(createInMemoryForecastRepository(), [GFS_PATH, GFS_PATH])).rejects.toThrow(
      'occurs twice',
    );
  });
});
