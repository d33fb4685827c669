import { type NewHotspot, settleHotspot } from '@lotlap/domain';

export const CAR = { vin: '1HGCM82633A004352', stockNo: 'A1', year: 2021, make: 'Honda', model: 'Accord' };

export const scratch = (fields?: Partial<NewHotspot>) =>
  settleHotspot(
    { target: 'exterior', frameIndex: 0, x: 0.5, y: 0.7, type: 'damage', title: 'Scratch', ...fields },
    24,
  );
