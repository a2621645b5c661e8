import { decode } from 'saxen';

import { MAX_SHEET_COUNT, type FileFailure, type Grid } from '../grid';
import { readCellStyles } from './cellStyles';
import { createTextCollector, readWorksheet, type WorkbookContext } from './readWorksheet';
import {
  isTrueAttribute,
  WorkbookArchive,
  WorkbookTooLargeError,
  type Attributes,
} from './WorkbookArchive';

/** The attributes of each element of the part that has one of `names`. */
async function listElements(archive: WorkbookArchive, path: string, names: readonly string[]) {
  const elements: { name: string; attributes: Attributes }[] = [];
  await archive.parsePart(path, {
    onOpen(name, getAttributes) {
      if (!names.includes(name)) return;
      archive.spendBudget('cellCount', 100);
      elements.push({ name, attributes: getAttributes() });
    },
  });
  return elements;
}

async function listRelationships(archive: WorkbookArchive) {
  const elements = await listElements(archive, 'xl/_rels/workbook.xml.rels', ['Relationship']);
  return elements.map(({ attributes: { Id: id, Type: type = '', Target: target = '' } }) => ({
    id,
    type: type.slice(type.lastIndexOf('/') + 1),
    path: target.startsWith('/') ? target.slice(1) : `xl/${target}`,
  }));
}

async function readSharedStrings(archive: WorkbookArchive, path: string): Promise<string[]> {
  const texts: string[] = [];
  const collector = createTextCollector();
  await archive.parsePart(path, {
    ...collector,
    onClose(name) {
      collector.onClose(name);
      if (name !== 'si') return;
      archive.spendBudget('cellCount', 1);
      texts.push(collector.takeText());
    },
  });
  return texts;
}

async function readGrids(archive: WorkbookArchive): Promise<Grid[] | FileFailure> {
  const elements = await listElements(archive, 'xl/workbook.xml', ['sheet', 'workbookPr']);
  const sheets = elements.filter(({ name }) => name === 'sheet');
  if (sheets.length > MAX_SHEET_COUNT) return { code: 'tooManySheets' };

  const relationships = await listRelationships(archive);
  const stringsPath = relationships.find(({ type }) => type === 'sharedStrings')?.path;
  const stylesPath = relationships.find(({ type }) => type === 'styles')?.path;
  const isSystem1904 = elements.some(({ attributes }) => isTrueAttribute(attributes.date1904));
  const context: WorkbookContext = {
    archive,
    sharedStrings: stringsPath ? await readSharedStrings(archive, stringsPath) : [],
    cellStyles: stylesPath ? await readCellStyles(archive, stylesPath) : [],
    dateSystem: isSystem1904 ? 'system1904' : 'system1900',
  };

  const grids: Grid[] = [];
  for (const { attributes } of sheets) {
    const { name = '', state = 'visible' } = attributes;
    const id = Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1];
    const relationship = relationships.find((candidate) => candidate.id === id);
    if (!relationship) return { code: 'damaged' };
    if (relationship.type !== 'worksheet') continue;
    const content = await readWorksheet(relationship.path, context);
    grids.push({ name: decode(name.slice(0, 100)), isHidden: state !== 'visible', ...content });
  }
  return grids;
}

/**
 * Reads every worksheet of an .xlsx file. The spreadsheet libraries that expose merged cells and
 * hidden sheets inflate and parse a whole workbook in one task, with no limit on its memory.
 */
export async function readWorkbook(bytes: Uint8Array): Promise<Grid[] | FileFailure> {
  try {
    return await readGrids(new WorkbookArchive(bytes));
  } catch (error) {
    return { code: error instanceof WorkbookTooLargeError ? 'workbookTooLarge' : 'damaged' };
  }
}
