import type { TransportErrorCode } from '../../Models/Connection';
import type { ConfigSection, DeviceConfig, SectionValue } from '../../Models/DeviceConfig';
import { CHANNEL_NUMBERS, type LiveFrame } from '../../Models/LiveFrame';
import type { PeakResetResult } from '../../Models/Records/PeakResetRecord';
import { encodeSection } from '../../Protocol/configCodec';
import { selectDeviceInfo, selectHasSession } from '../../Stores/Connection/selectors';
import type { AppStore } from '../../Stores/createAppStore';
import { selectLatestFrame } from '../../Stores/Live/selectors';
import { peakResetFinished, sectionRead } from '../../Stores/sessionActions';
import type { MonitorTransport } from '../MonitorTransport';
import { readSectionValue } from './establishLink';
import { getErrorCode, getFailureReason } from './failureReasons';
import type { FrameStream } from './FrameStream';
import type { MonitorLink } from './MonitorLink';
import type { SessionClock } from './SessionClock';

/** `unconfirmed`: the write began, but the link ended before the block was read back. */
export type WriteOutcome<Section extends ConfigSection = ConfigSection> =
  { status: 'notSent' } | { status: 'readBack'; value: DeviceConfig[Section] } | WriteFailure;

type WriteFailure =
  { status: 'rejected'; errorCode: TransportErrorCode } | { status: 'unconfirmed' };

/** Errors which prove that the monitor did not apply a write. */
const REJECTION_CODES: readonly TransportErrorCode[] = [
  'authenticationRequired',
  'bondLost',
  'incompatibleDevice',
  'writeRejected',
];

function getPeaks(frame: LiveFrame | null): (number | null)[] {
  return CHANNEL_NUMBERS.map(channelNumber => frame?.channels[channelNumber - 1]?.peakC ?? null);
}

/** The user's reads and writes on one established link. Nothing is queued or repeated. */
export class MonitorCommands {
  constructor(
    private readonly link: MonitorLink,
    private readonly frames: FrameStream,
    private readonly store: AppStore,
    private readonly clock: SessionClock,
  ) {}

  async readSection<Section extends ConfigSection>(
    section: Section,
  ): Promise<DeviceConfig[Section]> {
    const value = await readSectionValue(this.link, section);
    this.store.dispatch(sectionRead({ section, value } as SectionValue));
    return value;
  }

  async writeSection<Section extends ConfigSection>(
    section: Section,
    value: DeviceConfig[Section],
  ): Promise<WriteOutcome<Section>> {
    const bytes = encodeSection(section, value);
    const failure = await this.sendWrite(transport => transport.writeBlock(section, bytes));
    if (failure) {
      return failure;
    }
    try {
      return { status: 'readBack', value: await this.readSection(section) };
    } catch (error) {
      return this.abandonWrite(error);
    }
  }

  async resetPeaks(): Promise<PeakResetResult> {
    const state = this.store.getState();
    if (!selectDeviceInfo(state).supportsResetPeaks) {
      return 'rejected';
    }
    const oldFrame = selectLatestFrame(state);
    const failure = await this.sendWrite(transport => transport.resetPeaks());
    const newFrame = failure ? null : await this.frames.readFrame();
    const result = newFrame ? 'confirmed' : (failure?.status ?? 'unconfirmed');
    if (selectHasSession(this.store.getState())) {
      this.store.dispatch(
        peakResetFinished({
          result,
          oldPeaksC: getPeaks(oldFrame),
          newPeaksC: newFrame && getPeaks(newFrame),
          ts: this.clock.getTime(),
        }),
      );
    }
    return result;
  }

  /** Returns null if the monitor acknowledged the write. */
  private async sendWrite(
    write: (transport: MonitorTransport) => Promise<void>,
  ): Promise<WriteFailure | null> {
    try {
      await this.link.runOperation(write);
      return null;
    } catch (error) {
      const errorCode = getErrorCode(error);
      return REJECTION_CODES.includes(errorCode)
        ? { status: 'rejected', errorCode }
        : this.abandonWrite(error);
    }
  }

  /** The monitor's state is unknown, so the link ends and the reconnect reads it again. */
  private abandonWrite(error: unknown): WriteFailure {
    this.link.fail(getFailureReason(error));
    return { status: 'unconfirmed' };
  }
}
