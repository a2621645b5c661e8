import { addCellReferences } from './cellReferences';

test.each([
  ['<row><c/><c t="s"/></row>', '<row><c r="A1"/><c r="B1" t="s"/></row>'],
  ['<row r="7"><c/></row><row><c/></row>', '<row r="7"><c r="A7"/></row><row><c r="A8"/></row>'],
  ['<row><c s="1" r="Z1"/><c/></row>', '<row><c s="1" r="Z1"/><c r="AA1"/></row>'],
  ['<x:row><x:c r="AZ1"/><x:c/></x:row>', '<x:row><x:c r="AZ1"/><x:c r="BA1"/></x:row>'],
  ['<cols><col/></cols><row><c/></row>', '<cols><col/></cols><row><c r="A1"/></row>'],
])('%s gets its references', (xml, expectedXml) => {
  expect(addCellReferences(xml)).toBe(expectedXml);
});
