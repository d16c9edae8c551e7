import { strToU8, zipSync } from 'fflate';

/** A number in one of the formats that a spreadsheet has built in. */
export const asDate = (serial: number) => ({ xml: `s="1"><v>${serial}</v>` });
export const asTime = (minutes: number) => ({ xml: `s="2"><v>${minutes / 1440}</v>` });
export const asIsoDate = (text: string) => ({ xml: `t="d"><v>${text}</v>` });

type Cell = string | number | { xml: string };

export function cellXml(address: string, cell: Cell): string {
  if (typeof cell === 'string') return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  return `<c r="${address}" ${typeof cell === 'number' ? `><v>${cell}</v>` : cell.xml}</c>`;
}

const rowXml = (cells: Cell[], index: number) =>
  `<row r="${index + 1}">${cells.map((cell, at) => cellXml(`${String.fromCharCode(65 + at)}${index + 1}`, cell)).join('')}</row>`;

/** A minimal xlsx. A sheet is its rows, or their XML. */
export function workbook(sheets: Record<string, Cell[][] | string>, { date1904 = false } = {}): Buffer {
  const names = Object.keys(sheets);
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const files: Record<string, string> = {
    'xl/workbook.xml': `<workbook xmlns:r="${type}"><workbookPr date1904="${Number(date1904)}"/><sheets>${names
      .map((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}"/>`)
      .join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names
      .map(
        (_, index) =>
          `<Relationship Id="s${index}" Type="${type}/worksheet" Target="worksheets/${index}.xml"/>`,
      )
      .join('')}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="46"/></cellXfs></styleSheet>',
  };
  Object.values(sheets).forEach((rows, index) => {
    const xml = typeof rows === 'string' ? rows : rows.map(rowXml).join('');
    files[`xl/worksheets/${index}.xml`] = `<worksheet><sheetData>${xml}</sheetData></worksheet>`;
  });
  const entries = Object.entries(files).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}
