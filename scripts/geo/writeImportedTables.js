import { rmSync } from 'node:fs';
import path from 'node:path';
import { FORMAT_VERSION } from '../../functions/stores/geocoding/importedTables.js';
import { listPartitionFiles, readPartition } from './cepRecords.js';
import {
  buildCepPrefixes,
  buildMunicipalitySamples,
  buildNeighborhoods,
  buildStreetTable,
} from './cepTables.js';
import { writeJson } from './files.js';
import { groupByNonEmptyKey } from './groupByNonEmptyKey.js';
import { groupLabelsByArchive } from './labels.js';

const MIN_LABEL_CEP_COUNT = 8;

/** Converts the data set in `datasetDirectory`, replacing both output directories. */
export function writeImportedTables({ datasetDirectory, serverDirectory, appDirectory }) {
  // Everything is read first, so a bad data set leaves the previous tables in place.
  const partitionFiles = listPartitionFiles(datasetDirectory);
  const records = partitionFiles.flatMap(readPartition);
  if (records.length === 0) throw new Error(`${datasetDirectory} has no CEP with coordinates`);
  for (const directory of [serverDirectory, appDirectory]) {
    rmSync(directory, { recursive: true, force: true });
  }

  const recordsByMunicipality = groupByNonEmptyKey(records, ({ municipalityCode }) => municipalityCode);
  const labels = [];
  for (const [municipalityCode, group] of recordsByMunicipality) {
    const neighborhoods = buildNeighborhoods(group);
    const table = buildStreetTable(group, neighborhoods);
    if (table.streets.length + table.neighborhoods.length === 0) continue;
    writeJson(path.join(serverDirectory, `streets/${municipalityCode}.json`), table);
    for (const { center, records: members } of neighborhoods) {
      if (members.length < MIN_LABEL_CEP_COUNT) continue;
      labels.push({ ...center, name: center.neighborhood, cepCount: members.length });
    }
  }

  labels.sort((left, right) => right.cepCount - left.cepCount);
  for (const [archiveKey, rows] of groupLabelsByArchive(labels)) {
    writeJson(path.join(appDirectory, `neighborhoods-${archiveKey}.geodata`), rows);
  }
  const groups = [...recordsByMunicipality.values()];
  writeJson(path.join(appDirectory, 'cep-prefixes.geodata'), groups.flatMap(buildCepPrefixes));
  writeJson(
    path.join(serverDirectory, 'municipality-samples.json'),
    groups.flatMap(buildMunicipalitySamples),
  );

  // The manifest is written last, so an interrupted import fails checkImported.js.
  const manifest = {
    formatVersion: FORMAT_VERSION,
    partitionCount: partitionFiles.length,
    cepCount: records.length,
    municipalityCount: groups.length,
  };
  writeJson(path.join(serverDirectory, 'manifest.json'), manifest);
  return manifest;
}
