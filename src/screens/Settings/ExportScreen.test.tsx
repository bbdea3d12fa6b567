import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { ExportScreen } from './ExportScreen';

const pressText = (text: string) => act(async () => fireEvent.press(screen.getByText(text)));

it('shares the downloaded archive', async () => {
  const phone = new TestPhone();
  phone.server.respond('POST /me/export', { url: 'http://api.test/exports/1' });
  await renderScreen(ExportScreen, { phone });

  await pressText('Export');

  await waitFor(() =>
    expect(phone.listCalls('sharing.shareFile')).toEqual([
      { uri: expect.stringContaining('bluebell-2027-01-11.zip'), contentType: 'application/zip' },
    ]),
  );
});
