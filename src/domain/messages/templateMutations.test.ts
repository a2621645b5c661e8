import {
  buildTemplate,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';

let library: LibraryFixture;

beforeEach(async () => {
  library = await createLibraryFixture();
});

test('rejects the 51st template', async () => {
  for (let index = 0; index < 50; index++) await library.acceptMutation(buildTemplate());
  expect(await library.getRejection(buildTemplate())).toEqual({
    code: 'limitReached',
    limitName: 'templateCount',
  });
});

test('deletes a template', async () => {
  const mutation = buildTemplate();
  await library.acceptMutation(mutation);
  await library.acceptMutation({
    type: 'deleteTemplate',
    input: { templateId: mutation.input.id },
  });
  expect(library.view.listRecords('templates').length).toBe(0);
});
