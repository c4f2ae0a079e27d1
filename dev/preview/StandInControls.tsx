import { useReducer, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StandIns } from '../createStandIns';
import type { FaultMode } from '../FaultSwitch';
import { ClockControls } from './ClockControls';
import { ControlGroup } from './ControlGroup';
import { ReminderControls } from './ReminderControls';

interface StandInControlsProps {
  standIns: StandIns;
  onChange: () => void;
}

const FAULT_MODES: readonly FaultMode[] = ['working', 'failing', 'paused'];

export function StandInControls({ standIns, onChange }: StandInControlsProps): ReactElement {
  const { adStatus, clock, databases, notifier } = standIns;
  // The stand-ins are mutable objects, so a change to one does not render by itself.
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const storages = Object.values(databases);
  const faultSwitches = {
    Writes: storages.map(storage => storage.writes),
    Reads: storages.flatMap(storage => [storage.singleReads, storage.bulkReads]),
  };

  function handleChange(): void {
    forceRender();
    onChange();
  }

  return (
    <>
      <ClockControls clock={clock} onChange={handleChange} />
      <ReminderControls notifier={notifier} />
      <View style={styles.groups}>
        <ControlGroup
          title="Notification permission"
          options={['granted', 'denied', 'undetermined']}
          selectedOption={notifier.permission}
          onSelect={permission => {
            notifier.permission = permission;
            handleChange();
          }}
        />
        <ControlGroup
          title="Advert"
          options={['empty', 'loading', 'loaded', 'failed']}
          selectedOption={adStatus.getState()}
          onSelect={status => {
            adStatus.setState(status);
            handleChange();
          }}
        />
        {Object.entries(faultSwitches).map(([title, switches]) => (
          <ControlGroup
            key={title}
            title={title}
            options={FAULT_MODES}
            selectedOption={switches.find(({ mode }) => mode !== 'working')?.mode ?? 'working'}
            onSelect={mode => {
              switches.forEach(faultSwitch => faultSwitch.setMode(mode));
              handleChange();
            }}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: 20 },
});
