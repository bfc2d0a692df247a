import fc from 'fast-check';

import { createChannelOver, createConfig } from '../../../dev/testing/config/createConfig';
import { createTenths, VALID_CONFIG } from '../../../dev/testing/config/validConfigs';
import { CONFIG_SECTIONS } from '../DeviceConfig';
import { SECTION_SETTINGS, THRESHOLDS } from './configSettings';
import { diffConfig } from './diffConfig';
import { createDraft, getInputText, rebaseDraft, resolveDraft } from './SectionDraft';
import { getSettingValue } from './Setting';

const savedConfig = createConfig();
const numberSetting = fc.constantFrom(
  ...Object.values(SECTION_SETTINGS)
    .flat()
    .filter(setting => setting.type === 'number'),
);
const temperatureUnit = fc.constantFrom('C', 'F');

const createEdit = (text, unit = 'C') => ({ text, unit });

function resolveEdits(section, edits, config = savedConfig, unit = 'C') {
  return resolveDraft(section, config, { base: config[section], edits }, unit);
}

describe('resolveDraft', () => {
  it('is clean without a draft', () => {
    expect(resolveDraft('thresholds', savedConfig, undefined, 'F').isDirty).toBe(false);
  });

  it('is clean when the text is another spelling of the saved value', () => {
    expect(resolveEdits('thresholds', { alarmC: createEdit(' 95,0') }).isDirty).toBe(false);
  });

  it('is dirty and invalid when a field is blank', () => {
    expect(resolveEdits('thresholds', { alarmC: createEdit('') })).toMatchObject({
      isDirty: true,
      errors: { alarmC: 'Alarm needs a value' },
    });
  });

  it('does not compare with the saved value of a field that does not parse', () => {
    const { errors } = resolveEdits('thresholds', {
      tripC: createEdit('x'),
      alarmC: createEdit('120'),
    });
    expect(errors).toEqual({ tripC: 'Trip must be a number' });
  });

  it('rejects a number too large to represent', () => {
    const { errors } = resolveEdits('thresholds', { tripC: createEdit('9'.repeat(400)) });
    expect(errors).toEqual({ tripC: 'Trip must be from −40 to 250 °C' });
  });

  it('converts a deadband from °F without the offset', () => {
    const { config } = resolveEdits('thresholds', { heaterDb: createEdit('9', 'F') });
    expect(config.thresholds.heaterDb).toBe(5);
  });

  it('reads text in the unit in which it was typed, not the current one', () => {
    const { config } = resolveEdits('thresholds', { alarmC: createEdit('90') }, savedConfig, 'F');
    expect(config.thresholds.alarmC).toBe(90);
  });

  it('clears the channel and set point of a spare that no longer follows a channel', () => {
    const config = createConfig({ 'outputs.spareOutputs.0': createChannelOver(2, 90) });
    const edits = {
      'spareOutputs.0.source': { value: 'trip' },
      'spareOutputs.0.setpointC': createEdit('invalid'),
    };
    const resolved = resolveEdits('outputs', edits, config);
    expect(resolved.config.outputs.spareOutputs[0]).toEqual({
      source: 'trip',
      channel: null,
      setpointC: null,
    });
    expect(resolved.errors).toEqual({});
  });

  it('changes no other setting when one is edited, in either unit', () => {
    fc.assert(
      fc.property(
        VALID_CONFIG,
        numberSetting,
        createTenths(-40, 480),
        temperatureUnit,
        (config, setting, value, unit) => {
          const edits = { [setting.path]: createEdit(String(value), unit) };
          const resolved = resolveEdits(setting.section, edits, config, unit);
          const changedLabels = diffConfig(config, resolved.config, 'C').map(({ label }) => label);
          expect(changedLabels.filter(label => label !== setting.label)).toEqual([]);
        },
      ),
      { numRuns: 500 },
    );
  });

  it('is clean when a field is retyped as shown, in either unit', () => {
    fc.assert(
      fc.property(VALID_CONFIG, numberSetting, temperatureUnit, (config, setting, unit) => {
        const savedValue = getSettingValue(setting, config[setting.section]);
        const edit = createEdit(getInputText(setting, savedValue, undefined, unit), unit);
        expect(resolveEdits(setting.section, { [setting.path]: edit }, config).isDirty).toBe(false);
      }),
      { numRuns: 500 },
    );
  });
});

describe('getInputText', () => {
  const { setpoint, deadband } = THRESHOLDS.alarm;

  it('keeps text exactly as typed', () => {
    expect(getInputText(setpoint, 95, createEdit(' 90,'), 'C')).toBe(' 90,');
  });

  it('converts a set point after a unit switch', () => {
    expect(getInputText(setpoint, 95, createEdit('90'), 'F')).toBe('194');
  });

  it('converts a deadband after a unit switch', () => {
    expect(getInputText(deadband, 3, createEdit('5'), 'F')).toBe('9');
  });

  it('keeps invalid text after a unit switch', () => {
    expect(getInputText(setpoint, 95, createEdit('9x'), 'F')).toBe('9x');
  });

  it('shows every whole °F value again as typed', () => {
    for (let valueF = 0; valueF <= 482; valueF += 1) {
      const { config } = resolveEdits('thresholds', { alarmC: createEdit(String(valueF), 'F') });
      expect(getInputText(setpoint, config.thresholds.alarmC, undefined, 'F')).toBe(String(valueF));
    }
  });
});

describe('createDraft', () => {
  it('resolves to exactly the loaded value', () => {
    const section = fc.constantFrom(...CONFIG_SECTIONS);
    fc.assert(
      fc.property(VALID_CONFIG, VALID_CONFIG, section, (saved, loaded, name) => {
        const draft = createDraft(name, saved[name], loaded[name]);
        expect(resolveDraft(name, saved, draft, 'F').config[name]).toEqual(loaded[name]);
      }),
    );
  });

  it('gives no draft for an equal value', () => {
    expect(createDraft('modbus', savedConfig.modbus, { ...savedConfig.modbus })).toBeUndefined();
  });
});

describe('rebaseDraft', () => {
  const newBase = { ...savedConfig.thresholds, tripC: 120 };
  const rebaseEdits = edits =>
    rebaseDraft('thresholds', { base: savedConfig.thresholds, edits }, newBase);

  it.each(['115', 'x'])('keeps the edit %j', text => {
    const edits = { tripC: createEdit(text) };
    expect(rebaseEdits(edits)).toEqual({ base: newBase, edits });
  });

  it('drops an edit that the new base already has', () => {
    expect(rebaseEdits({ tripC: createEdit('120') })).toBeUndefined();
  });

  it('drops an edit that only restated the old base', () => {
    expect(rebaseEdits({ tripC: createEdit('110.0') })).toBeUndefined();
  });
});
