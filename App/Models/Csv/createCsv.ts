import moment from 'moment';
import Papa from 'papaparse';

import type { NamesConfig } from '../DeviceConfig';
import { RELAY_IDS } from '../LiveFrame';
import { getChannelLabel, getRelayLabel } from '../names';
import { getSampleTemperature, type Sample } from '../Samples/Sample';
import { listWindowChannels, type SampleWindow } from '../Samples/SampleWindow';

const LINE_END = '\r\n';

interface CsvColumn {
  /** Starts with fixed text, so that a custom name cannot start a formula. */
  header: string;
  formatCell: (sample: Sample) => string;
}

function createReadingColumn(
  header: string,
  getValue: (sample: Sample) => number | null,
): CsvColumn {
  return { header, formatCell: sample => getValue(sample)?.toFixed(1) ?? '' };
}

function listColumns(channelNumbers: number[], names: NamesConfig): CsvColumn[] {
  return [
    { header: 'Timestamp', formatCell: ({ ts }) => moment(ts).toISOString(true) },
    ...channelNumbers.map(channelNumber =>
      createReadingColumn(`${getChannelLabel(names, channelNumber)} (°C)`, sample =>
        getSampleTemperature(sample, channelNumber),
      ),
    ),
    createReadingColumn('Fan current (A)', sample => sample.fanCurrentA),
    createReadingColumn('Heater current (A)', sample => sample.heaterCurrentA),
    createReadingColumn('Board (°C)', sample => sample.boardTempC),
    ...RELAY_IDS.map(relayId => ({
      header: `${getRelayLabel(names, relayId)} (0/1)`,
      formatCell: (sample: Sample) => (sample.relays[relayId] ? '1' : '0'),
    })),
  ];
}

/** Returns the window as CSV. The byte order mark makes Excel read it as UTF-8. */
export function createCsv(sampleWindow: SampleWindow, names: NamesConfig): string {
  const columns = listColumns(listWindowChannels(sampleWindow), names);
  const fields = columns.map(column => column.header);
  const data = sampleWindow.blocks
    .flat()
    .map(sample => columns.map(column => column.formatCell(sample)));
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { newline: LINE_END }) + LINE_END;
}
