import datetime as dt

import openpyxl
import pytest

from vieiro.importers.errors import ImportFailedError, RowError
from vieiro.importers.rows import Row
from vieiro.importers.sources.editors import PLACE_LIST_FORMAT
from vieiro.settings import REPOSITORY_DIRECTORY

HEADER = "name,category,latitude,longitude,phone,beds,price\n"
LIST = f"{HEADER}Albergue Lúa,private_hostel,42.801,-7.58,982000001,20,12.5\n"


def list_rejections(importer, line):
    report = importer.run_file(importer.write("list.csv", f"{LIST}{line}\n"))
    return [f"{row.location}: {row.reason}" for row in report.rejected_rows]


def test_a_list_row_becomes_a_resource(importer):
    resource = importer.import_resource(importer.write("list.csv", LIST))
    assert (resource.name, resource.phone) == ({"gl": "Albergue Lúa"}, "+34982000001")
    assert (resource.bed_count, resource.price_eur) == (20, 12.5)


def test_every_column_of_the_documented_template_is_read(importer):
    header = (REPOSITORY_DIRECTORY / "docs" / "place-list-template.csv").read_text()
    line = (
        "r1,Lúa,private_hostel,42.801,-7.58,Rúa Nova 1,Alba,982000001,example.org,13:00-22:00,"
        "01/03-31/10,20,0,2027-01-31,wifi; Step free,g,s,e,d,f,i,p"
    )
    resource = importer.import_resource(importer.write("list.csv", header + line))
    assert (resource.facilities, resource.price_eur) == (["wifi", "step_free"], 0)
    assert "".join(resource.description.values()) == "gsedfip"
    assert None not in (resource.schedule, resource.season, resource.website, resource.price_date)


@pytest.mark.parametrize(
    "text",
    [
        LIST.replace(",", ";").replace(".", ","),
        LIST.replace(",", "\t"),
        "\ufeff" + LIST.replace("\n", "\r\n"),
        "Hostels, May\n\n" + LIST.replace("\n", "\n,,,,,,\n"),
        LIST.replace(HEADER, HEADER.upper()).replace("private_hostel", "Private hostel"),
        LIST.replace(",", " , ").replace("12.5", "12.50 €"),
        LIST.replace("\n", ",,\n"),
    ],
    ids=["decimal commas", "tabs", "windows", "title rows", "case", "padding", "empty columns"],
)
def test_a_resaved_list_gives_the_same_records(importer, text):
    importer.run(importer.write("list.csv", LIST))
    assert importer.run_file(importer.write("list.csv", text)).unchanged_count == 1


def test_a_misspelt_optional_column_is_reported(importer):
    report = importer.run_file(importer.write("list.csv", LIST.replace("phone", "telephone")))
    assert report.warnings == ["the column telephone is unknown and was left out"]


def test_the_documented_template_has_no_unknown_column():
    header = (REPOSITORY_DIRECTORY / "docs" / "place-list-template.csv").read_text()
    assert PLACE_LIST_FORMAT.list_unknown_columns(header.strip().split(",")) == []


def test_a_workbook_gives_the_same_records(importer):
    importer.run(importer.write("list.csv", LIST))
    workbook = openpyxl.Workbook()
    workbook.active.append(["Notes"])
    sheet = workbook.create_sheet()
    sheet.append(HEADER.strip().split(","))
    sheet.append(["Albergue Lúa", "private_hostel", 42.801, -7.58, 982000001.0, 20, 12.5])
    workbook.save(importer.directory / "list.xlsx")
    assert importer.run_file(importer.directory / "list.xlsx").unchanged_count == 1


@pytest.mark.parametrize(
    ("name", "content", "expected_message"),
    [
        ("list.csv", LIST.encode("cp1252"), "the encoding is not UTF-8"),
        ("list.csv", LIST.replace("latitude", "north"), "it lacks the column latitude"),
        ("list.csv", LIST.replace("phone", "Name"), "the header has the column name 2 times"),
        ("list.csv", LIST.replace("42.801", "4"), "every row is rejected; line 2: latitude=4.0"),
        ("list.xlsx", LIST, "not a valid .xlsx archive"),
        ("list.csv", "", "the file is empty"),
        ("list.geojson", "{", "not valid JSON"),
        ("list.xls", LIST, "the extension is not one of"),
    ],
)
def test_an_unreadable_file_is_refused_with_the_cause(importer, name, content, expected_message):
    with pytest.raises(ImportFailedError, match=f"{name}: .*{expected_message}"):
        importer.run(importer.write(name, content))


def test_an_oversized_file_is_refused_unread(importer):
    path = importer.directory / "list.csv"
    with path.open("wb") as file:
        file.truncate(51_000_000)
    with pytest.raises(ImportFailedError, match=r"the file is 51\.0 MB; the limit is 50 MB"):
        importer.run(path)


@pytest.mark.parametrize(
    ("line", "expected_reason"),
    [
        ("Sol,cafe,-7.58,42.8,,,", "latitude=-7.58, longitude=42.8 is outside Galicia; the two"),
        ("Sol,disco,42.8,-7.58,,,", "category='disco' is not one of"),
        ("Sol,cafe,42.8,-7.58,9.82E+08,,", "phone='9.82E+08' is not valid"),
        ("Sol,cafe,42.8,-7.58,982000001 / 98200,,", "phone='982000001 / 98200' is not valid"),
        ("Sol,cafe,42.8,-7.58,,2.5,", "beds='2.5' is not a count"),
        ("Sol,cafe,42.8,-7.58,,,-1", "price_eur: Input should be greater"),
        ("Albergue Lua,private_hostel,42.8,-7.5,,,", "the row has the same identifier as line 2"),
    ],
)
def test_a_bad_row_is_rejected_with_its_line_and_column(importer, line, expected_reason):
    [rejection] = list_rejections(importer, line)
    assert rejection.startswith(f"line 3: {expected_reason}")


@pytest.mark.parametrize("text", ["2027-03-14", "2027-03-14 00:00:00", "14/03/2027", "3/14/2027"])
def test_a_date_with_one_reading_is_accepted(text):
    assert Row("line 2", {"price_date": text}).get_date("price_date") == dt.date(2027, 3, 14)


@pytest.mark.parametrize("text", ["01/02/2027", "March 2027", "46418", "soon"])
def test_a_date_without_exactly_one_reading_is_rejected(text):
    with pytest.raises(RowError, match="write it like 2027-03-31"):
        Row("line 2", {"price_date": text}).get_date("price_date")
