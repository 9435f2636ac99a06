import { waitFor } from '@testing-library/react-native';
import { createPhoneServices } from '../../src/adapters/phone/createPhoneServices';
import { PORT_CONTRACTS } from '../contracts/portContracts';
import { PhoneDevice, PLATFORMS } from './PhoneDevice';

describe.each(PLATFORMS)('on %s', (platform) => {
  describe.each(Object.entries(PORT_CONTRACTS))('%s', (_portName, cases) => {
    test.each(cases)('$name', async (contractCase) => {
      const device = Object.assign(new PhoneDevice(platform), { services: createPhoneServices() });

      const observation = Promise.resolve(contractCase.run(device)).catch(String);

      // Inside `waitFor`, components may update without `act`.
      expect(await waitFor(() => observation)).toEqual(contractCase.expected);
    });
  });
});
