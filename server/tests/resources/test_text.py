import pytest

from vieiro.resources.text import Speller, fold_text

SPELLER = Speller(place_names=["Portomarín"], other_names=["Mesón Sol", "Mesón Lúa", "Meson Mar"])


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("MESON DE PORTOMARIN", "Mesón de Portomarín"),
        ("PENSION O CAMIÑO II", "Pensión O Camiño II"),
        ("EL CAMINO DE LA PLATA", "El Camino de la Plata"),
        ("HOSPITAL HM ESTACION", "Hospital HM Estación"),
        ("JACOB'S HOSTEL", "Jacob's Hostel"),
        ("GLS", "GLS"),
        ("dpCristal", "dpCristal"),
    ],
)
def test_a_single_case_name_regains_its_case_and_accents(text, expected):
    assert SPELLER.respell_text(text) == expected


def test_folding_drops_case_accents_and_punctuation():
    assert fold_text(" L’Esprit, ARZÚA ") == "l esprit arzua"
