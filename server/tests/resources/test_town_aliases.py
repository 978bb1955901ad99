from vieiro.content.schemas import Resource, Village
from vieiro.resources.town_aliases import add_town_aliases


def list_aliases(town, village_name, village_aliases, own_aliases=None):
    resource = Resource.model_construct(town=town, aliases=own_aliases)
    village = Village(name=village_name, lat=42.34, lng=-7.86, km=0, aliases=village_aliases)
    add_town_aliases([resource], [village])
    return resource.aliases


def test_adds_the_other_spelling_of_the_town():
    assert list_aliases("Ourense", "Ourense", ["Orense"]) == ["Orense"]


def test_keeps_the_aliases_of_the_resource():
    assert list_aliases("Ourense", "Ourense", ["Orense"], ["A Eira"]) == ["A Eira", "Orense"]


def test_adds_the_village_name_when_the_town_is_one_of_its_aliases():
    assert list_aliases("O Pedrouzo", "Arca", ["O Pedrouzo"]) == ["Arca"]


def test_skips_a_spelling_that_the_town_already_contains():
    assert list_aliases("Santiago de Compostela", "Santiago de Compostela", ["Compostela"]) is None
