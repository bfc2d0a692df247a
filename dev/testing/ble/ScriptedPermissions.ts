import type { ScriptedPhone } from './ScriptedPhone';

const BLUETOOTH_PERMISSIONS = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
];
const LOCATION_PERMISSION = 'android.permission.ACCESS_FINE_LOCATION';

export type PermissionSetting = 'granted' | 'notAsked' | 'denied' | 'blocked';

/** The native half of react-native-permissions. The user gives all permissions the same answer. */
export class ScriptedPermissions {
  /** `dismissed` closes Android's prompt without an answer. iOS has only `granted` and `blocked`. */
  promptAnswer: 'granted' | 'denied' | 'blocked' | 'dismissed' = 'granted';
  readonly requestedPermissions: string[] = [];

  private readonly settings = new Map<string, PermissionSetting>();

  constructor(
    private readonly phone: ScriptedPhone,
    private initialSetting: PermissionSetting,
  ) {}

  /** Changes every permission, as the user would in the system settings. */
  setAll(setting: PermissionSetting): void {
    this.settings.clear();
    this.initialSetting = setting;
  }

  /** Android only. */
  canScan(): boolean {
    const permissions = this.phone.apiLevel >= 31 ? BLUETOOTH_PERMISSIONS : [LOCATION_PERMISSION];
    return permissions.every(permission => this.getSetting(permission) === 'granted');
  }

  async checkPermission(permission: string): Promise<string> {
    const setting = this.getSetting(permission);
    if (!this.isAvailable(permission)) {
      return 'unavailable';
    }
    if (setting === 'granted') {
      return 'granted';
    }
    return this.phone.isAndroid || setting === 'notAsked' ? 'denied' : 'blocked';
  }

  async requestPermission(permission: string): Promise<string> {
    this.requestedPermissions.push(permission);
    if (!this.isAvailable(permission)) {
      return 'unavailable';
    }
    if (['notAsked', 'denied'].includes(this.getSetting(permission))) {
      if (this.promptAnswer === 'dismissed') {
        return 'blocked';
      }
      this.settings.set(permission, this.promptAnswer);
    }
    const isIosAdapterOff = !this.phone.isAndroid && this.phone.adapterState === 'PoweredOff';
    return isIosAdapterOff ? 'unavailable' : this.getSetting(permission);
  }

  private getSetting(permission: string): PermissionSetting {
    return this.settings.get(permission) ?? this.initialSetting;
  }

  private isAvailable(permission: string): boolean {
    const { platform, apiLevel } = this.phone;
    const isTooNew = BLUETOOTH_PERMISSIONS.includes(permission) && apiLevel < 31;
    return permission.startsWith(platform) && !isTooNew;
  }
}
