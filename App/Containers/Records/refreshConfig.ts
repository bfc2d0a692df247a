import { CONFIG_SECTIONS } from '../../Models/DeviceConfig';
import type { MonitorSession } from '../../Services/Session/MonitorSession';

/**
 * Reads every section into the store, because a Modbus client can change settings during a session.
 * Returns false if a read fails; the store then has the values last read.
 */
export async function refreshConfig(session: MonitorSession): Promise<boolean> {
  try {
    for (const section of CONFIG_SECTIONS) {
      await session.readSection(section);
    }
    return true;
  } catch {
    return false;
  }
}
