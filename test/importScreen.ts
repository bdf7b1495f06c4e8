import type { PickedFile } from '../src/services/filePicker';
import type { FakeServices } from './fakeServices';
import { pressButton } from './renderApp';

export async function openImportsScreen() {
  await pressButton(/^Market menu/);
  await pressButton(/^Import (a CSV file|or manage files)$/);
}

/** Presses Import on the Import screen, and picks `pickedFile`. */
export async function importThroughScreen(services: FakeServices, pickedFile: PickedFile) {
  services.filePicker.pickFile.mockResolvedValueOnce(pickedFile);
  await pressButton('Import a CSV file');
}
