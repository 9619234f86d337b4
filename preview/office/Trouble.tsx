import type {Fault} from '@companion/demo-erp/office';
import {office, type PanelProps} from './useOffice';

const count = 'always';
const FAULTS: Record<string, Fault> = {
  'Every call fails with 503': {
    route: 'any',
    kind: 'status',
    status: 503,
    count,
  },
  'Every call takes 3 seconds': {route: 'any', kind: 'delay', ms: 3000, count},
  'Guest Wi-Fi answers every call': {
    route: 'any',
    kind: 'captivePortal',
    count,
  },
  'Lose the next decision’s reply': {
    route: 'decide',
    kind: 'loseReply',
    count: 1,
  },
  'Lose the next submission’s reply': {
    route: 'submitRequest',
    kind: 'loseReply',
    count: 1,
  },
  'Cut the next PDF short': {route: 'pdf', kind: 'cutOff', count: 1},
};

function Switch(props: {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}) {
  return (
    <button
      role="switch"
      aria-checked={props.isOn}
      onClick={() => props.onChange(!props.isOn)}>
      {props.label}
    </button>
  );
}

export function Trouble({state, act}: PanelProps) {
  const [active] = state.faults;
  const [chosen = ''] =
    Object.entries(FAULTS).find(
      ([, {route, kind}]) => route === active?.route && kind === active.kind,
    ) ?? [];

  const setOffline = async (offline: boolean) => {
    await office.setOffline({offline});
    return offline ? 'The phone is offline.' : 'The phone is back online.';
  };
  const setMobileAccess = async (enabled: boolean) => {
    await office.setMobileAccess({enabled});
    return `Mobile access is ${enabled ? 'on' : 'off'}.`;
  };
  const setFault = async (name: string) => {
    const fault = FAULTS[name];
    await office.clearFaults();
    if (fault) {
      await office.addFault(fault);
    }
    return fault ? 'The fault is on.' : 'The fault is off.';
  };

  return (
    <section aria-label="Connection" className="trouble">
      <Switch
        label="Offline"
        isOn={state.offline}
        onChange={isOn => act(() => setOffline(isOn))}
      />
      <Switch
        label="Mobile access"
        isOn={state.mobileEnabled}
        onChange={isOn => act(() => setMobileAccess(isOn))}
      />
      <label>
        Fault
        <select
          value={chosen}
          onChange={({target: {value}}) => act(() => setFault(value))}>
          <option value="">None</option>
          {Object.keys(FAULTS).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </section>
  );
}
