"""XLSX as Excel and other programs write it, which openpyxl's output does not cover."""

from io import BytesIO
from zipfile import ZipFile

import pytest

from ochava.core.errors import FieldError
from ochava.imports.files.workbook import open_workbook

STRINGS = "<si><t>Calle</t></si><si><r><t>Prat </t></r>\n<r><rPr/><t>&amp; 1</t></r></si><si/>"
STYLES = """<numFmts><numFmt numFmtId="164" formatCode="[$$-409]#,##0"/></numFmts>
<cellStyleXfs><xf numFmtId="164"/></cellStyleXfs>
<cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs>"""


def build_relationships(**targets):
    items = (
        f'<Relationship Id="{kind}" Type="urn:/{kind}" Target="{target}"/>'
        for kind, target in targets.items()
    )
    return f"<Relationships>{''.join(items)}</Relationships>"


def read_rows(rows_xml, *, prolog="", properties=""):
    parts = {
        "_rels/.rels": build_relationships(officeDocument="xl/workbook.xml"),
        "xl/_rels/workbook.xml.rels": build_relationships(
            worksheet="/xl/sheet.xml", sharedStrings="strings.xml", styles="styles.xml"
        ),
        "xl/workbook.xml": f"""<workbook xmlns:r="urn:r">{properties}<sheets>
            <sheet name="Oculta" state="hidden" r:id="worksheet"/>
            <sheet name="Hoja" r:id="worksheet"/></sheets></workbook>""",
        "xl/strings.xml": f"<sst>{STRINGS}</sst>",
        "xl/styles.xml": f"<styleSheet>{STYLES}</styleSheet>",
        "xl/sheet.xml": f"{prolog}<worksheet><sheetData>{rows_xml}</sheetData></worksheet>",
    }
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        for path, xml in parts.items():
            archive.writestr(path, xml)
    with open_workbook(output.getvalue()) as workbook:
        (sheet_name,) = workbook.sheet_names
        return [(row.number, row.cells) for row in workbook.iterate_rows(sheet_name)]


@pytest.mark.parametrize(
    ("cell_xml", "expected"),
    [
        ('<c t="s"><v>1</v></c>', "Prat & 1"),
        ('<x:c t="inlineStr"><x:is><x:t>Prat</x:t></x:is></x:c>', "Prat"),
        ("<c><f>A2*2</f><v>180000</v></c>", "180000"),
        ("<c><v>5.491155556666E+12</v></c>", "5491155556666"),
        ("<c><v>68.599999999999994</v></c>", "68.6"),
        ('<c t="b"><v>0</v></c>', "False"),
        ('<c s="1"><v>44259</v></c>', "2021-03-04 00:00:00"),
        ('<c s="1"><v>1144445555</v></c>', "1144445555"),
        ('<c s="2"><v>99000</v></c>', "99000 usd"),
    ],
)
def test_cell_text(cell_xml, expected):
    assert read_rows(f"<row>{cell_xml}</row>") == [(1, [expected])]


def test_references_keep_the_positions_of_sparse_rows_and_cells():
    rows_xml = '<row r="2"><c t="s"><v>2</v></c></row><row r="5"><c r="C5"><v>1</v></c><c><v>2</v>'

    assert read_rows(f"{rows_xml}</c></row>") == [(5, ["", "", "1", "2"])]


def test_dates_follow_the_1904_system():
    rows = read_rows(
        '<row><c s="1"><v>42797</v></c></row>', properties='<workbookPr date1904="1"/>'
    )

    assert rows == [(1, ["2021-03-04 00:00:00"])]


def test_text_longer_than_a_chunk_is_complete():
    text = "ñ" * 100_000

    assert read_rows(f'<row><c t="str"><v>{text}</v></c></row>') == [(1, [text])]


def test_document_type_is_refused():
    with pytest.raises(FieldError, match="not a CSV, TSV or XLSX"):
        read_rows("<row/>", prolog='<!DOCTYPE worksheet [<!ENTITY name "text">]>')
