/** The XML of an XLSX file (ECMA-376, SpreadsheetML), apart from its rows. */
import escapeHtml from 'escape-html';

const SCHEMAS_URL = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `${SCHEMAS_URL}/spreadsheetml/2006/main`;
const RELATIONSHIPS_NAMESPACE = `${SCHEMAS_URL}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX =
  'application/vnd.openxmlformats-officedocument.spreadsheetml';
const XML_DECLARATION =
  '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

export const WORKBOOK_MIME_TYPE = `${CONTENT_TYPE_PREFIX}.sheet`;

/** The index in `cellXfs` of each column type. */
export const STYLE_INDEXES = {quantity: 0, text: 1, money: 2, date: 3};

/** Format 0 is "General" and 49 is "Text". */
const STYLES_XML = `<styleSheet xmlns="${MAIN_NAMESPACE}">
<numFmts count="2">
<numFmt numFmtId="164" formatCode="#,##0.00##"/>
<numFmt numFmtId="165" formatCode="yyyy-mm-dd"/>
</numFmts>
<fonts count="1"><font><sz val="12"/><name val="Calibri"/></font></fonts>
<fills count="2">
<fill><patternFill patternType="none"/></fill>
<fill><patternFill patternType="gray125"/></fill>
</fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="4">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="165" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

/** What XML cannot hold or would alter, and text that reads as an escape. */
const UNSAFE_CHARACTER_PATTERN = /[^\t\n -\ufffd]|_(?=x[\da-f]{4}_)/gi;

function escapeText(text) {
  return escapeHtml(text).replace(UNSAFE_CHARACTER_PATTERN, character => {
    const code = character.charCodeAt(0).toString(16).toUpperCase();
    return `_x${code.padStart(4, '0')}_`;
  });
}

/** Relative to the `xl` directory. */
export function getSheetPath(sheetIndex) {
  return `worksheets/sheet${sheetIndex + 1}.xml`;
}

export function renderSheetStart(columns) {
  const widths = columns.map(
    ({width}, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  return `${XML_DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}"><cols>${widths.join('')}</cols><sheetData>`;
}

export function renderSheetEnd(lastCellAddress) {
  return `</sheetData><autoFilter ref="A1:${lastCellAddress}"/></worksheet>`;
}

function renderRelationships(parts) {
  const relationships = parts.map(
    ({type, path}, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS_URL}/package/2006/relationships">${relationships.join('')}</Relationships>`;
}

function renderContentTypes(parts) {
  const overrides = parts.map(
    ({type, path}) =>
      `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  return `<Types xmlns="${SCHEMAS_URL}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
${overrides.join('')}</Types>`;
}

function renderWorkbook(sheetNames) {
  const sheets = sheetNames.map(
    (name, index) =>
      `<sheet name="${escapeText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIPS_NAMESPACE}"><sheets>${sheets.join('')}</sheets></workbook>`;
}

function renderSharedStrings(texts) {
  const items = texts.map(
    text => `<si><t xml:space="preserve">${escapeText(text)}</t></si>`,
  );
  return `<sst xmlns="${MAIN_NAMESPACE}" uniqueCount="${texts.length}">${items.join('')}</sst>`;
}

/** Returns `[path, xml]` for each file of the archive that is not a sheet. */
export function renderPackageParts(sheetNames, sharedTexts) {
  // The sheets come first: `renderWorkbook` refers to them as rId1 onwards.
  const parts = [
    ...sheetNames.map((_, index) => ({
      type: 'worksheet',
      path: getSheetPath(index),
    })),
    {type: 'styles', path: 'styles.xml'},
    {type: 'sharedStrings', path: 'sharedStrings.xml'},
  ];
  return Object.entries({
    '[Content_Types].xml': renderContentTypes([
      {type: 'sheet.main', path: 'workbook.xml'},
      ...parts,
    ]),
    '_rels/.rels': renderRelationships([
      {type: 'officeDocument', path: 'xl/workbook.xml'},
    ]),
    'xl/workbook.xml': renderWorkbook(sheetNames),
    'xl/_rels/workbook.xml.rels': renderRelationships(parts),
    'xl/styles.xml': STYLES_XML,
    'xl/sharedStrings.xml': renderSharedStrings(sharedTexts),
  }).map(([path, xml]) => [path, XML_DECLARATION + xml]);
}
