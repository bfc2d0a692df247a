import type { SettingEdit } from '../../../App/Models/Config/SectionDraft';
import type { Setting } from '../../../App/Models/Config/Setting';
import type { ConfigSection } from '../../../App/Models/DeviceConfig';
import { createRuntime } from '../../../App/Services/createRuntime';
import { selectDeviceConfig } from '../../../App/Stores/Config/selectors';
import { settingEdited } from '../../../App/Stores/Drafts/actions';
import { selectDirtySections, selectResolvedDraft } from '../../../App/Stores/Drafts/selectors';
import { selectConfirmation, selectSaveReport } from '../../../App/Stores/Saves/selectors';
import { confirmationClosed } from '../../../App/Stores/Saves/slice';
import { selectCurrentToast } from '../../../App/Stores/Toast/selectors';
import { createFakeServices } from '../../FakeServices';
import type { MonitorOptions, SimulatedMonitor } from '../../FakeTransport';

/** Long enough to connect or to save, and shorter than the first reconnect delay. */
const OPERATION_DURATION_MS = 700;

const OTHER_MONITOR = { id: 'C4:7F:51:0A:99:99', serial: 'SIM8-99999' };

/** The save routine without React. Channel 2 is the hottest, at 83.5 °C. It needs fake timers. */
export class SaveFixture {
  readonly monitor: SimulatedMonitor;
  readonly otherMonitor: SimulatedMonitor;
  readonly store;
  readonly services;

  private constructor(options: MonitorOptions) {
    const fixedTemperaturesC = { 1: 60, 2: 83.5, 3: 61, 4: 62, 5: 63, 6: 64 };
    const fakes = createFakeServices({
      monitors: [{ fixedTemperaturesC, ...options }, OTHER_MONITOR],
    });
    [this.monitor, this.otherMonitor] = fakes.monitors;
    ({ store: this.store, services: this.services } = createRuntime(fakes));
  }

  static async connect(options: MonitorOptions = {}): Promise<SaveFixture> {
    const fixture = new SaveFixture(options);
    await fixture.connectTo(fixture.monitor);
    return fixture;
  }

  connectTo({ id }: SimulatedMonitor): Promise<void> {
    this.services.session.connect({ id, advertisedName: 'T2' });
    return jest.advanceTimersByTimeAsync(OPERATION_DURATION_MS);
  }

  editSetting({ section, path }: Setting, edit: SettingEdit): void {
    const savedValue = selectDeviceConfig(this.store.getState())[section];
    this.store.dispatch(settingEdited({ section, savedValue, path, edit }));
  }

  enterText(setting: Setting, text: string): void {
    this.editSetting(setting, { text, unit: 'C' });
  }

  saveSection(section: ConfigSection): Promise<void> {
    this.services.configSaver.saveSection(section);
    return jest.advanceTimersByTimeAsync(OPERATION_DURATION_MS);
  }

  /** Closes the confirmation and accepts it, as the sheet does. */
  confirmSave(confirmation = this.getConfirmation()): Promise<void> {
    this.store.dispatch(confirmationClosed());
    this.services.configSaver.confirmSave(confirmation);
    return jest.advanceTimersByTimeAsync(OPERATION_DURATION_MS);
  }

  getConfirmation() {
    return selectConfirmation(this.store.getState());
  }

  getReport(section: ConfigSection) {
    return selectSaveReport(this.store.getState(), section);
  }

  getDirtySections() {
    return selectDirtySections(this.store.getState());
  }

  getResolvedDraft(section: ConfigSection) {
    return selectResolvedDraft(this.store.getState(), section);
  }

  getToast() {
    return selectCurrentToast(this.store.getState());
  }
}
