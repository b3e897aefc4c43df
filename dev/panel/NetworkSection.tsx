import type {JSX} from 'react';
import {useStore} from 'zustand';
import {Card} from '../../src/components/Card';
import {
  SegmentedControl,
  type Segment,
} from '../../src/components/SegmentedControl';
import type {FaultyNetwork, NetworkMode} from '../faultyNetwork';

const MODES: Segment<NetworkMode>[] = [
  {value: 'normal', label: 'Normal'},
  {value: 'slow', label: 'Slow'},
  {value: 'flaky', label: 'Flaky'},
  {value: 'airplane', label: 'Airplane'},
];

export function NetworkSection({
  network,
}: {
  network: FaultyNetwork;
}): JSX.Element {
  const {modeStore} = network;
  return (
    <Card title="Network" isPadded>
      <SegmentedControl
        label="Network mode"
        segments={MODES}
        value={useStore(modeStore)}
        onChange={mode => modeStore.setState(mode)}
      />
    </Card>
  );
}
