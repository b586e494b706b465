import { useEffect, useState, type CSSProperties } from 'react';

import { colors, fontFamilies } from '../../src/constants/theme';
import type { LocalNotification } from '../../src/platform/adapters';
import type { PhoneConditions } from '../../test/adapters/memoryPhone';
import type { BridgeRequest, SimulatorEvent, SimulatorSummary } from '../bridge/bridgeProtocol';
import type { PreviewHandle } from '../previewHandle';
import { callBridge } from '../standIns/bridgeClient';

// Plain DOM elements: the panel exists only in the browser, beside the app and not inside it.

const REFRESH_INTERVAL_MS = 1000;
const OVERHEATED_TEMP_C = 110;

const FAULT_TOGGLES = [
  { label: 'Stuck', name: 'isStuck', on: true, off: false },
  { label: 'Stays hung', name: 'ignoresReboot', on: true, off: false },
  { label: 'Hot', name: 'tempC', on: OVERHEATED_TEMP_C, off: null },
  { label: 'Slow hashrate', name: 'hashrateFactor', on: 0.4, off: 1 },
  { label: 'Offline', name: 'isOffline', on: true, off: false },
  { label: 'Pool down', name: 'isPoolDown', on: true, off: false },
  { label: 'Refuse writes', name: 'refusesWrites', on: true, off: false },
] as const;

const EVENTS: Record<SimulatorEvent, string> = {
  find_block: 'Find block',
  best_share: 'Best share',
  change_worker: 'Change worker',
  change_address: 'Change address',
};

const CONDITION_TOGGLES = [
  { label: 'No Wi-Fi', name: 'isOnWifi', on: false, off: true },
  { label: 'Deny local network', name: 'localNetworkPermission', on: 'denied', off: 'granted' },
  { label: 'Deny notifications', name: 'notificationPermission', on: 'denied', off: 'granted' },
  { label: 'Cloud unreachable', name: 'isCloudReachable', on: false, off: true },
] as const;

const ROW_STYLE: CSSProperties = {
  display: 'flex',
  flexWrap: 'wrap',
  gap: 4,
  margin: '4px 0 12px',
};
const PANEL_STYLE: CSSProperties = {
  background: colors.raised,
  color: colors.body,
  font: `11px ${fontFamilies.mono}, monospace`,
  flexShrink: 0,
};

function PanelButton(props: { label: string; isOn?: boolean; onPress: () => unknown }) {
  const style: CSSProperties = {
    font: 'inherit',
    padding: '5px 8px',
    border: `1px solid ${colors.outline}`,
    background: props.isOn ? colors.selected : colors.panel,
    color: props.isOn ? colors.screen : colors.body,
    cursor: 'pointer',
  };
  return (
    <button style={style} aria-pressed={props.isOn} onClick={() => void props.onPress()}>
      {props.label}
    </button>
  );
}

function SimulatorControls(props: {
  simulator: SimulatorSummary;
  sendRequest: (request: BridgeRequest) => Promise<void>;
}) {
  const { address: host, hostname, model, secret, faults } = props.simulator;
  return (
    <div role="group" aria-label={hostname}>
      {[hostname, model, host, secret && `password ${secret}`].filter(Boolean).join(' · ')}
      <div style={ROW_STYLE}>
        {FAULT_TOGGLES.map(({ label, name, on, off }) => {
          const isOn = faults[name] === on;
          const request = {
            action: 'set_faults',
            host,
            faults: { [name]: isOn ? off : on },
          } as const;
          return (
            <PanelButton
              key={name}
              label={label}
              isOn={isOn}
              onPress={() => props.sendRequest(request)}
            />
          );
        })}
        {(Object.keys(EVENTS) as SimulatorEvent[]).map((event) => (
          <PanelButton
            key={event}
            label={EVENTS[event]}
            onPress={() => props.sendRequest({ action: 'trigger', host, event })}
          />
        ))}
      </div>
    </div>
  );
}

function PanelContent({ preview }: { preview: PreviewHandle }) {
  const { phone } = preview;
  const [simulators, setSimulators] = useState<SimulatorSummary[]>([]);
  const [conditions, setConditions] = useState(() => ({ ...phone.conditions }));
  const [notifications, setNotifications] = useState<LocalNotification[]>([]);

  const sendRequest = (request: BridgeRequest) =>
    callBridge<SimulatorSummary[]>(request).then(setSimulators);

  useEffect(() => {
    function refreshPanel() {
      void callBridge<SimulatorSummary[]>({ action: 'list' }).then(setSimulators);
      setNotifications(phone.notifications.slice(-5));
    }
    const interval = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    refreshPanel();
    return () => clearInterval(interval);
  }, [phone]);

  function changeConditions(changes: Partial<PhoneConditions>) {
    // The app rechecks permissions when it returns from the system settings.
    phone.setConditions({ ...changes, isInForeground: true });
    setConditions({ ...phone.conditions });
  }

  return (
    <div style={{ padding: '0 12px', maxHeight: '40vh', overflowY: 'auto' }}>
      <div style={ROW_STYLE}>
        <PanelButton label="Push a test alert" onPress={preview.pushGateway.emitTestAlert} />
        {CONDITION_TOGGLES.map(({ label, name, on, off }) => {
          const isOn = conditions[name] === on;
          const changes = { [name]: isOn ? off : on };
          return (
            <PanelButton
              key={name}
              label={label}
              isOn={isOn}
              onPress={() => changeConditions(changes)}
            />
          );
        })}
      </div>
      {notifications.length > 0 && <div>Notifications</div>}
      <div style={ROW_STYLE}>
        {notifications.map((notification, index) => (
          <PanelButton
            key={index}
            label={`${notification.title}: ${notification.body}`}
            onPress={() => phone.tapNotification(notification)}
          />
        ))}
      </div>
      {simulators.map((simulator) => (
        <SimulatorControls
          key={simulator.hostname}
          simulator={simulator}
          sendRequest={sendRequest}
        />
      ))}
    </div>
  );
}

/** A strip below the app, so that it never covers one of the app's screens. */
export function DevPanel({ preview }: { preview: PreviewHandle }) {
  const [isOpen, setIsOpen] = useState(false);
  const [isLoading, setIsLoading] = useState(false);

  async function loadDemoFleet() {
    if (isLoading) return;
    setIsLoading(true);
    await preview.loadDemoFleet().finally(() => setIsLoading(false));
    // The app chooses between Onboarding and Fleet at launch.
    location.reload();
  }

  return (
    <div style={PANEL_STYLE}>
      <div style={{ ...ROW_STYLE, alignItems: 'center', margin: '5px 12px' }}>
        <span style={{ flexGrow: 1 }}>Preview</span>
        <PanelButton label={isLoading ? 'Loading…' : 'Load demo fleet'} onPress={loadDemoFleet} />
        <PanelButton label="Simulators" isOn={isOpen} onPress={() => setIsOpen(!isOpen)} />
      </div>
      {isOpen && <PanelContent preview={preview} />}
    </div>
  );
}
