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

test('an edit does not overwrite a text that its user never saw', async () => {
  const library = await createLibraryFixture();
  const template = buildTemplate({ body: 'First' });
  const templateId = template.input.id;
  await library.acceptMutation(template);
  await library.acceptMutation({
    type: 'editTemplate',
    input: { templateId, changes: { body: 'Second' } },
  });

  const input = { templateId, changes: { body: 'Third' }, expectedTemplate: { body: 'First' } };
  expect(await library.getRejection({ type: 'editTemplate', input })).toMatchObject({
    code: 'templateChanged',
  });
});
