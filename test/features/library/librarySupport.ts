import { screen } from '@testing-library/react-native';

import { saveDraftWithItems } from '@/services/drafts/draftRepository';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { buildPdf } from '@/test/fixtures/pdfFixtures';
import { buildEntries } from '@/test/support/outlineLines';

export function createServicesWithDrafts(drafts) {
  const services = createFakeServices();
  for (const draft of drafts) saveDraftWithItems(services.storage, draft, []);
  return services;
}

/** Returns a picked PDF of 9 pages whose own outline is `lines`. */
export async function createPdfFile(storage, { name = 'Atlas', lines = [] } = {}) {
  const bytes = await buildPdf({ pageCount: 9, outline: buildEntries(lines) });
  return storage.createExternalFile(`${name}.pdf`, bytes);
}

/** The Editor's heading is the name of its draft. */
export function findEditor(draftName) {
  return screen.findByRole('heading', { name: draftName });
}

export function getListedNames() {
  return screen
    .queryAllByLabelText(/^Options for /)
    .map((button) => button.props.accessibilityLabel.replace('Options for ', ''));
}
