import type {JSX} from 'react';
import {Card} from '../../components/Card';
import {ScrollColumn} from '../../components/ScrollColumn';
import {PrintToggle} from './PrintToggle';

export function PrinterSettingsPane(): JSX.Element {
  return (
    <ScrollColumn>
      <Card isPadded>
        <PrintToggle />
      </Card>
    </ScrollColumn>
  );
}
