import pytest

from tests.books.builders import read_pages, read_text, write_entry
from vieiro.books.document import prepare_text, split_paragraphs
from vieiro.books.photo_layout import choose_row_lengths
from vieiro.books.walk_map import OUTLINE_PATH
from vieiro.settings import REPOSITORY_DIRECTORY

POINTS_PER_MM = 72 / 25.4


def test_cover_has_the_title_author_and_dates(client, services):
    write_entry(client, localDate="2027-05-18")
    write_entry(client, localDate="2027-05-20")

    cover_lines = read_pages(client, services, author="Uxía")[0].extract_text().splitlines()

    assert cover_lines[1:] == ["My Camino", "Uxía", "18 May 2027 – 20 May 2027"]


def test_entry_written_after_midnight_keeps_its_date(client, services):
    write_entry(client, createdAt="2027-05-17T18:30:00-04:00", localDate="2027-05-18")

    assert "Tuesday, 18 May 2027" in read_text(client, services)


@pytest.mark.parametrize("markup", ["<img src=x>", '#read("book.typ") *bold* $x$ // note'])
def test_markup_is_printed_as_text(client, services, markup):
    write_entry(client, markup)

    assert read_text(client, services, title=markup).count(markup) == 4


@pytest.mark.parametrize("text", ["Camiño Łódź Việt", "Привет", "순례길", "巡礼の道", "🥾"])
def test_fonts_cover_the_script(client, services, text):
    write_entry(client, text)

    assert text in read_text(client, services)


def test_longest_entry_is_printed_whole(client, services):
    write_entry(client, "step " * 1000)

    assert read_text(client, services).count("step") == 1000


def test_ten_portrait_photos_are_printed_and_one_is_on_the_cover(client, services):
    write_entry(client, "", photo_sizes=[(60, 80)] * 10)

    assert [len(page.images) for page in read_pages(client, services)] == [1, 0, 6, 4, 0, 0]


def test_photo_fills_the_width_of_the_text(client, services):
    write_entry(client, "", photo_sizes=[(80, 40)])

    operations = read_pages(client, services)[2].get_contents().operations
    [x_scale, _, _, _, left, _], _ = [item for item in operations if item[1] == b"cm"][-2]

    assert (80 * x_scale / POINTS_PER_MM, left / POINTS_PER_MM) == pytest.approx((118, 15), abs=0.1)


@pytest.mark.parametrize(("word_count", "expected"), [(10, 4), (600, 6), (1000, 6)])
def test_back_cover_is_on_an_even_page(client, services, word_count, expected):
    write_entry(client, "step " * word_count)

    assert len(read_pages(client, services)) == expected


def test_day_names_its_stage_and_distance(client, services, guide):
    guide.load_and_publish()
    write_entry(client, stageId=guide.read_package(1).stages[0].id)

    assert "Alba – Cea 3.5 km" in read_pages(client, services)[2].extract_text().replace("\n", " ")


def test_stage_of_two_days_counts_once_in_the_total(client, services, guide):
    guide.load_and_publish()
    for date in ("2027-05-18", "2027-05-19"):
        write_entry(client, stageId=guide.read_package(1).stages[0].id, localDate=date)

    assert "3.5 km distance" in read_text(client, services)


def test_entry_keeps_the_name_of_a_removed_stage(client, services):
    write_entry(client, stageId="removed-1", stageName="Sarria to Portomarín")

    assert "Sarria to Portomarín" in read_text(client, services)


def test_map_is_credited(client, services):
    write_entry(client, lat=42.8, lng=-7.6)

    assert "© OpenStreetMap contributors" in read_text(client, services)


def test_dates_limit_the_entries(client, services):
    for day, text in enumerate(["Alpha", "Bravo", "Charlie"], start=17):
        write_entry(client, text, localDate=f"2027-05-{day}")

    text = read_text(client, services, firstDate="2027-05-18", lastDate="2027-05-18")

    assert [word for word in ("Alpha", "Bravo", "Charlie") if word in text] == ["Bravo"]


def test_book_uses_the_requested_language(client, services):
    write_entry(client, localDate="2027-05-18")

    assert "Martes, 18 de maio de 2027" in read_text(client, services, language="gl")


def test_blank_lines_separate_paragraphs():
    paragraphs = split_paragraphs("One\r\ntwo\r\n \r\n\r\nThree")

    assert [paragraph.text for paragraph in paragraphs] == ["One\ntwo", "Three"]


def test_hebrew_paragraph_runs_right_to_left():
    assert [paragraph.is_right_to_left for paragraph in split_paragraphs("1. שלום\n\nOla")] == [
        True,
        False,
    ]


def test_very_long_word_can_break():
    assert prepare_text("a" * 45) == "a" * 20 + "\u200b" + "a" * 25


@pytest.mark.parametrize(
    ("aspect_ratios", "expected"), [([], []), ([4 / 3] * 4, [2, 2]), ([0.75] * 3, [3])]
)
def test_photos_form_rows_of_similar_height(aspect_ratios, expected):
    assert choose_row_lengths(aspect_ratios) == expected


def test_outline_equals_the_clients_outline():
    client_path = REPOSITORY_DIRECTORY / "common/src/geo/outline.generated.json"

    assert OUTLINE_PATH.read_bytes() == client_path.read_bytes()
