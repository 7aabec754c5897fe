import { NetCDFReader } from 'netcdfjs';

import { CLOUD_LAYER_COUNT, type CloudRun } from '@/domain/forecast/cloud-run';
import { CLOUD_GRID_BOUNDS } from '@/domain/forecast/regions';
import { clamp } from '@/domain/math/numbers';

import { getAttribute, getVariable, readTimeAxis, selectAxis, type Variable } from './netcdf-axes';

/** Returns the cover in percent at a time step and an index into the source's latitude-longitude plane. */
type LayerReader = (stepIndex: number, pointIndex: number) => number;

const LAYER_NAMES = ['lcc', 'mcc', 'hcc'];
const PERCENT_PER_UNIT: Record<string, number> = { '%': 1, percent: 1, '1': 100, '(0 - 1)': 100 };

const VALUE_TYPES: Record<string, { byteCount: number; read: (bytes: Buffer, offset: number) => number }> = {
  short: { byteCount: 2, read: (bytes, offset) => bytes.readInt16BE(offset) },
  float: { byteCount: 4, read: (bytes, offset) => bytes.readFloatBE(offset) },
  double: { byteCount: 8, read: (bytes, offset) => bytes.readDoubleBE(offset) },
};

const openReader = (bytes: Buffer): NetCDFReader => {
  let reader: NetCDFReader;
  try {
    reader = new NetCDFReader(bytes);
  } catch (cause) {
    throw new Error('it is not a complete NetCDF-3 file. Convert GRIB2 or NetCDF-4 with "cdo -f nc copy"', {
      cause,
    });
  }
  const { length: recordCount, recordStep = 0 } = reader.recordDimension;
  const expectedLength = Math.max(
    ...reader.variables.map(
      ({ offset, size, record }) => offset + size + (record ? (recordCount - 1) * recordStep : 0),
    ),
  );
  if (bytes.length < expectedLength)
    throw new Error(`it is truncated: ${bytes.length} of ${expectedLength} bytes`);
  return reader;
};

/** Reads values in place. getDataVariable would expand a 0.25° run into 600 MB of arrays. */
const createLayerReader = (
  bytes: Buffer,
  reader: NetCDFReader,
  variable: Variable,
  axes: Variable[],
  pointCount: number,
): LayerReader => {
  const { name, type, offset, record } = variable;
  const axisDimensions = axes.map(({ dimensions }) => dimensions[0]);
  // The last dimensions vary fastest, and a level of size 1 does not change the layout.
  const dimensions = variable.dimensions.filter(
    (id) => axisDimensions.includes(id) || reader.dimensions[id]!.size !== 1,
  );
  if (dimensions.join() !== axisDimensions.join())
    throw new Error(`variable "${name}" is not laid out as (time, lat, lon)`);

  const valueType = VALUE_TYPES[type];
  if (!valueType) throw new Error(`variable "${name}" has the type ${type}, not short, float or double`);
  const units = String(getAttribute(variable, 'units'));
  const percentPerUnit = PERCENT_PER_UNIT[units];
  if (!percentPerUnit) throw new Error(`variable "${name}" has the units "${units}", not "%" or "1"`);

  const scaleFactor = Number(getAttribute(variable, 'scale_factor') ?? 1);
  const addOffset = Number(getAttribute(variable, 'add_offset') ?? 0);
  const fillValue = getAttribute(variable, '_FillValue') ?? getAttribute(variable, 'missing_value');
  const stepByteCount = record ? reader.recordDimension.recordStep! : pointCount * valueType.byteCount;
  return (stepIndex, pointIndex) => {
    const stored = valueType.read(
      bytes,
      offset + stepIndex * stepByteCount + pointIndex * valueType.byteCount,
    );
    const percent = (stored * scaleFactor + addOffset) * percentPerUnit;
    // Packing and regridding can overshoot the range slightly.
    if (stored === fillValue || !(percent >= -1 && percent <= 101)) {
      throw new Error(
        `variable "${name}" has a missing or invalid value (${stored}) in time step ${stepIndex + 1}`,
      );
    }
    return Math.round(clamp(percent, 0, 100));
  };
};

/** Reads the part of a NetCDF-3 file that the forecast needs. An error's message completes "Cannot import FILE: ". */
export const parseCloudFile = (bytes: Buffer): CloudRun => {
  const reader = openReader(bytes);
  const time = getVariable(reader, ['time']);
  const lat = getVariable(reader, ['lat', 'latitude']);
  const lon = getVariable(reader, ['lon', 'longitude']);
  const [west, south, east, north] = CLOUD_GRID_BOUNDS;
  const columns = selectAxis(reader, lon, west, east);
  const rows = selectAxis(reader, lat, south, north);
  const { issuedAtMs, validTimesMs } = readTimeAxis(reader, time);
  const layerReaders = LAYER_NAMES.map((name) =>
    createLayerReader(
      bytes,
      reader,
      getVariable(reader, [name]),
      [time, lat, lon],
      rows.sourceLength * columns.sourceLength,
    ),
  );

  const pointIndexes = rows.sourceIndexes.flatMap((row) =>
    columns.sourceIndexes.map((column) => row * columns.sourceLength + column),
  );
  const steps = validTimesMs.map((validAtMs, stepIndex) => {
    const percents = new Uint8Array(pointIndexes.length * CLOUD_LAYER_COUNT);
    layerReaders.forEach((readLayer, layerIndex) =>
      pointIndexes.forEach(
        (pointIndex, index) =>
          (percents[index * CLOUD_LAYER_COUNT + layerIndex] = readLayer(stepIndex, pointIndex)),
      ),
    );
    return { validAtMs, percents };
  });

  const grid = {
    west: columns.start,
    south: rows.start,
    lonStepDeg: columns.step,
    latStepDeg: rows.step,
    columnCount: columns.sourceIndexes.length,
    rowCount: rows.sourceIndexes.length,
  };
  return { issuedAtMs, isSample: false, grid, steps };
};
